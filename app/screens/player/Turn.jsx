import { useRef, useState } from "react";
import { PREVIEW_MS } from "../../../core/access.js";
import { stayOf } from "../../../core/timeline.js";
import PlayerControls from "./PlayerControls";
import Scrubber from "./Scrubber";
import WorkPlayback from "./WorkPlayback";

/** One work's turn on the full screen. Without `onStep` it is alone, and loops. */
export default function Turn({ artwork, place, view, controls, onView, onStep }) {
  const playback = useRef(null);
  const shown = useRef(0);
  const [positionMs, setPositionMs] = useState(0);

  const stayMinutes = place?.playlist.stayMinutes;
  const onceThrough = Boolean(onStep) && !stayMinutes && artwork.type === "video";

  function advance(ms) {
    shown.current += ms;
    if (!onceThrough && shown.current >= stayOf(artwork, stayMinutes)) onStep?.(1);
  }

  function seek(ms) {
    setPositionMs(ms);
    playback.current.seek(ms);
  }

  return (
    <WorkPlayback
      counted
      ref={playback}
      artwork={artwork}
      loop={!onceThrough}
      onPosition={setPositionMs}
      onAdvance={advance}
      onEnd={() => onStep?.(1)}
      onInterrupt={() => onView({ paused: true })}
      {...view}
    >
      {({ stopped, preview }) => (
        <PlayerControls {...{ artwork, place, view, controls, stopped, preview, onView, onStep }}>
          {artwork.type === "video" && (
            <Scrubber
              positionMs={positionMs}
              durationMs={preview ? Math.min(PREVIEW_MS, artwork.durationMs) : artwork.durationMs}
              onDrag={controls.show}
              onSeek={seek}
            />
          )}
        </PlayerControls>
      )}
    </WorkPlayback>
  );
}
