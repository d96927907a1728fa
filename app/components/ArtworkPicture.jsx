import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePieceInputs } from "../hooks/usePieceInputs";
import { useStoredPicture } from "../hooks/useStoredPicture";
import { motion } from "../theme";
import styles from "./ArtworkPicture.styles";
import Icon from "./Icon";
import PieceView from "./PieceView";

function PieceAsItLooksNow({ artwork, place, animated }) {
  const inputs = usePieceInputs({ place });
  return (
    <PieceView
      artwork={artwork}
      inputs={inputs}
      animated={animated}
      style={StyleSheet.absoluteFill}
    />
  );
}

function VideoStill({ artwork, large }) {
  const stored = useStoredPicture(artwork.id);
  return (
    <Image
      accessibilityLabel=""
      source={stored ?? (large && artwork.posterUrl ? artwork.posterUrl : artwork.thumbUrl)}
      placeholder={artwork.placeholder ? { blurhash: artwork.placeholder } : undefined}
      placeholderContentFit="cover"
      recyclingKey={artwork.id}
      transition={motion.gentle}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A work's picture, the size of a row's thumbnail unless `style` gives another. */
export default function ArtworkPicture({
  artwork,
  place,
  large,
  animated = false,
  dimmed,
  icon = "images-outline",
  style = styles.thumb,
}) {
  return (
    <View aria-hidden style={[styles.frame, dimmed && styles.dimmed, style]}>
      {!artwork && <Icon name={icon} tone="muted" />}
      {artwork?.type === "video" && <VideoStill artwork={artwork} large={large} />}
      {artwork?.type === "realtime" && (
        <PieceAsItLooksNow artwork={artwork} place={place} animated={animated} />
      )}
    </View>
  );
}
