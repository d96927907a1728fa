import { useEffect } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { SECOND } from "../../core/clock.js";

/** The shared time in seconds, advanced on the UI thread while `running`. */
export function usePieceSeconds(running) {
  const seconds = useSharedValue(0);
  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    "worklet";
    seconds.set(seconds.get() + (timeSincePreviousFrame ?? 0) / SECOND);
  }, false);

  useEffect(() => {
    if (!running) return undefined;
    seconds.set(Date.now() / SECOND);
    frames.setActive(true);
    return () => frames.setActive(false);
  }, [running, frames, seconds]);

  return seconds;
}
