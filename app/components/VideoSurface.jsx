import { useEventListener } from "expo";
import { VideoView, useVideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useState } from "react";
import { SECOND } from "../../core/clock.js";
import { useServices } from "../context/ServicesContext";
import styles from "./VideoSurface.styles";

const PROGRESS_EVERY_SEC = 0.25;
const INTERRUPTION_DELAY_MS = 2 * SECOND;
// By default, iOS stops other apps' audio even for a muted player, and any player blocks auto-lock.
const PLAYER_DEFAULTS = { audioMixingMode: "auto", keepScreenOnWhilePlaying: false };

const adjust = (player, settings) => {
  Object.assign(player, settings);
};

/** Plays one file. Give it a new `key` for another. Its ref has `seek(ms)`, usable from `onReady`. */
export default function VideoSurface({
  ref,
  uri,
  fit,
  paused,
  muted,
  loop,
  onReady,
  onPosition,
  onEnd,
  onFail,
  onInterrupt,
}) {
  const { clock } = useServices();
  const player = useVideoPlayer(uri, (newPlayer) => adjust(newPlayer, PLAYER_DEFAULTS));
  const [isPlaying, setIsPlaying] = useState(false);
  const [ready, setReady] = useState(false);
  const [drawn, setDrawn] = useState(false);

  useImperativeHandle(ref, () => ({ seek: (ms) => adjust(player, { currentTime: ms / SECOND }) }));

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onFail?.();
    if (status !== "readyToPlay" || ready) return;
    setReady(true);
    onReady?.();
  });
  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    // A failed player reports 0, which would overwrite the position to resume from.
    if (ready && currentTime > 0) onPosition?.(currentTime * SECOND);
  });
  useEventListener(player, "playToEnd", () => ready && !loop && onEnd?.());

  useEffect(
    () => adjust(player, { muted: Boolean(muted), loop: Boolean(loop) }),
    [player, muted, loop],
  );
  useEffect(() => {
    if (!ready) return;
    if (paused) player.pause();
    else player.play();
  }, [player, ready, paused]);

  // The system pauses the player for a call or an alarm, and does not resume it.
  useEventListener(player, "playingChange", (event) => setIsPlaying(event.isPlaying));
  const checkInterruption = useEffectEvent(() => {
    if (player.status === "readyToPlay" && !player.playing) onInterrupt?.();
  });
  useEffect(() => {
    if (!ready || paused || isPlaying) return;
    return clock.after(INTERRUPTION_DELAY_MS, () => checkInterruption());
  }, [clock, ready, paused, isPlaying]);

  // A layout effect is undone before expo-video releases the player, while it can still be told.
  useLayoutEffect(() => {
    adjust(player, { timeUpdateEventInterval: PROGRESS_EVERY_SEC });
    return () => {
      adjust(player, { timeUpdateEventInterval: 0 });
      player.pause();
    };
  }, [player]);

  return (
    <VideoView
      playsInline
      player={player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rotation, rounded corners and opacity.
      surfaceType="textureView"
      onFirstFrameRender={() => setDrawn(true)}
      style={[styles.video, !drawn && styles.undrawn]}
    />
  );
}
