import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Image } from "expo-image";
import { pieceById } from "../../core/pieces/catalogue.js";
import { fitInView, frameFor } from "../../core/pieces/frame.js";
import LivePiece from "./pieces/LivePiece";
import StillPiece from "./pieces/StillPiece";
import styles from "./PieceView.styles";

/**
 * A real-time work, composed for the size that `style` gives it. When `animated`, it rests while
 * `paused` or out of sight, and under Reduce Motion unless its motion is `essential`.
 */
export default function PieceView({ artwork, inputs, animated, fit = "cover", style, ...live }) {
  const [view, setView] = useState(null);
  const prefix = `piece${useId().replace(/\W/g, "")}`;
  const piece = pieceById(artwork.mediaKey);
  const size = view && fitInView(view, fit);
  const Piece = animated ? LivePiece : StillPiece;

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setView({ width, height });
  }

  return (
    <View style={[styles.view, style]} onLayout={measure} testID={`piece-${artwork.mediaKey}`}>
      {!piece && (
        <Image
          accessibilityLabel=""
          source={artwork.thumbUrl}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
      {piece && view && (
        <View style={[styles.picture, size]} aria-hidden>
          <Piece frame={frameFor(view)} {...{ piece, inputs, size, prefix }} {...live} />
        </View>
      )}
    </View>
  );
}
