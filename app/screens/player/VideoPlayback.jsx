import { useImperativeHandle, useRef, useState } from "react";
import { playedBetween } from "../../../core/plays.js";
import VideoSurface from "../../components/VideoSurface";
import { useServices } from "../../context/ServicesContext";

/** A video that carries on from the same position whenever its `source` is replaced. */
export default function VideoPlayback({
  ref,
  source,
  durationMs,
  paused,
  onPosition,
  onAdvance,
  ...surface
}) {
  const { clock } = useServices();
  const video = useRef(null);
  const last = useRef({ positionMs: 0, elapsed: 0 });
  // Nothing is fetched until someone wants it to move.
  const [wanted, setWanted] = useState(!paused);
  if (!paused && !wanted) setWanted(true);

  function seek(positionMs) {
    last.current = { positionMs, elapsed: clock.elapsed() };
    video.current?.seek(positionMs);
  }
  useImperativeHandle(ref, () => ({ seek }));

  function notePosition(positionMs) {
    const sample = { positionMs, elapsed: clock.elapsed() };
    const played = playedBetween(last.current, sample, durationMs);
    last.current = sample;
    onPosition?.(positionMs);
    if (paused || played <= 0) return;
    source.onPlaying();
    onAdvance(played);
  }

  if (!wanted || !source?.uri) return null;
  return (
    <VideoSurface
      key={source.key}
      ref={video}
      uri={source.uri}
      paused={paused}
      onReady={() => last.current.positionMs > 0 && seek(last.current.positionMs)}
      onPosition={notePosition}
      onFail={source.onFail}
      {...surface}
    />
  );
}
