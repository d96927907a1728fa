import { useEffect, useState } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { SECOND } from "../../core/clock.js";
import { useServices } from "../context/ServicesContext";

/** The shared time in seconds, advanced on the UI thread while `running`. */
export function usePieceSeconds(running) {
  const { time } = useServices();
  const [mountedAt] = useState(time.now);
  const seconds = useSharedValue(mountedAt / SECOND);
  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    "worklet";
    seconds.set(seconds.get() + (timeSincePreviousFrame ?? 0) / SECOND);
  }, false);

  useEffect(() => {
    if (!running) return;
    seconds.set(time.now() / SECOND);
    frames.setActive(true);
    return () => frames.setActive(false);
  }, [running, frames, seconds, time]);

  return seconds;
}
