import { useEventListener } from "expo";
import { VideoView, useVideoPlayer } from "expo-video";
import { useEffect, useImperativeHandle, useLayoutEffect, useState } from "react";
import { SECOND } from "../../core/clock.js";
import styles from "./VideoSurface.styles";

const PROGRESS_EVERY_SEC = 0.25;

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
}) {
  const player = useVideoPlayer(uri);
  const [ready, setReady] = useState(false);
  const [drawn, setDrawn] = useState(false);

  useImperativeHandle(ref, () => ({ seek: (ms) => adjust(player, { currentTime: ms / SECOND }) }));

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onFail?.();
    if (status !== "readyToPlay" || ready) return;
    setReady(true);
    onReady?.();
  });
  useEventListener(
    player,
    "timeUpdate",
    ({ currentTime }) => ready && onPosition?.(currentTime * SECOND),
  );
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
