import { Image } from "expo-image";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { PREVIEW_MS } from "../../../core/access.js";
import RotatedFrame from "../../components/RotatedFrame";
import { useInSight } from "../../hooks/useInSight";
import { usePlayCounting } from "../../hooks/usePlayCounting";
import { useStoredPicture } from "../../hooks/useStoredPicture";
import { useWorkSource } from "../../hooks/useWorkSource";
import PiecePlayback from "./PiecePlayback";
import PlaybackStopped from "./PlaybackStopped";
import VideoPlayback from "./VideoPlayback";

/**
 * Plays one work as far as the account may see it, filling its parent. Key it by the work's id.
 * `onAdvance(ms)` hears time really played, which `counted` also credits to the artist.
 */
export default function WorkPlayback({
  ref,
  artwork,
  inputs,
  fit,
  rotation = 0,
  paused,
  muted,
  loop,
  counted,
  onPosition,
  onAdvance,
  onEnd,
  onInterrupt,
  children,
}) {
  const source = useWorkSource(artwork);
  const inSight = useInSight();
  const storedPicture = useStoredPicture(artwork.id);
  const count = usePlayCounting(counted && !source.preview ? artwork : null);
  const [previewEnded, setPreviewEnded] = useState(false);
  const [showing, setShowing] = useState(0);
  const previewed = useRef(0);

  const previewOver = source.preview && previewEnded;
  const refusal = previewOver ? "locked" : source.refusal;
  const stopped = Boolean(refusal || source.error);
  const still = paused || stopped || !inSight || !source.known;

  function advance(ms) {
    if (source.preview) {
      previewed.current += ms;
      if (previewed.current >= PREVIEW_MS) setPreviewEnded(true);
    } else {
      count(ms);
      onAdvance?.(ms);
    }
  }

  function previewAgain() {
    previewed.current = 0;
    setPreviewEnded(false);
    setShowing(showing + 1);
  }

  return (
    <>
      <RotatedFrame rotation={rotation}>
        {artwork.type === "realtime" ? (
          <PiecePlayback
            artwork={artwork}
            inputs={inputs}
            fit={fit}
            paused={still}
            onAdvance={advance}
          />
        ) : (
          <>
            <Image
              accessibilityLabel=""
              source={storedPicture ?? artwork.thumbUrl}
              placeholder={artwork.placeholder && { blurhash: artwork.placeholder }}
              placeholderContentFit="cover"
              contentFit={fit}
              style={StyleSheet.absoluteFill}
            />
            <VideoPlayback
              key={showing}
              ref={ref}
              source={stopped ? null : source}
              durationMs={artwork.durationMs}
              fit={fit}
              paused={still}
              muted={muted || !artwork.hasAudio}
              loop={loop && !source.preview}
              onPosition={onPosition}
              onAdvance={advance}
              onEnd={source.preview ? () => setPreviewEnded(true) : onEnd}
              onInterrupt={onInterrupt}
            />
          </>
        )}
      </RotatedFrame>
      {stopped && (
        <PlaybackStopped
          refusal={refusal}
          error={source.error}
          onRetry={source.retry}
          onPreviewAgain={previewOver ? previewAgain : undefined}
        />
      )}
      {children({ stopped, preview: source.preview })}
    </>
  );
}
