import { PixelRatio, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { composeScene } from "../../../core/pieces/scene.js";
import { useBlendedAir } from "../../hooks/useBlendedAir";
import { useInSight } from "../../hooks/useInSight";
import { usePieceSeconds } from "../../hooks/usePieceSeconds";
import PieceLayer from "./PieceLayer";

// Each layer is a bitmap. At a pixel ratio of 3.5, a full-screen storm would allocate 200 MB.
const MAX_PIXEL_RATIO = 2;

export default function LivePiece({ piece, inputs, frame, size, prefix, paused, essential }) {
  const inSight = useInSight();
  const reduceMotion = useReducedMotion();
  const running = inSight && !paused && (essential || !reduceMotion);
  const seconds = usePieceSeconds(running);
  const pace = inputs.byHand ? "quick" : "slow";
  const air = useBlendedAir(inputs.weather, running ? pace : "instant");
  const { layers } = composeScene(piece, frame, inputs, air);
  const scaleX = Math.max(1, PixelRatio.get() / MAX_PIXEL_RATIO);
  const width = size.width / scaleX;
  const unit = width / frame.width;
  const height = frame.height * unit;

  return (
    <View style={{ width, height, transform: [{ scaleX }, { scaleY: size.height / height }] }}>
      {layers.map((layer) => (
        <PieceLayer key={layer.id} {...{ layer, frame, unit, seconds, prefix }} />
      ))}
    </View>
  );
}
