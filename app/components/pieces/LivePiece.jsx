import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { composeScene } from "../../../core/pieces/scene.js";
import { useBlendedAir } from "../../hooks/useBlendedAir";
import { useInSight } from "../../hooks/useInSight";
import { usePieceSeconds } from "../../hooks/usePieceSeconds";
import PieceLayer from "./PieceLayer";

export default function LivePiece({ piece, inputs, frame, size, prefix, paused, essential }) {
  const inSight = useInSight();
  const reduceMotion = useReducedMotion();
  const running = inSight && !paused && (essential || !reduceMotion);
  const seconds = usePieceSeconds(running);
  const pace = inputs.byHand ? "quick" : "slow";
  const air = useBlendedAir(inputs.weather, running ? pace : "instant");
  const { layers } = composeScene(piece, frame, inputs, air);
  const unit = size.width / frame.width;
  const height = frame.height * unit;

  return (
    <View style={{ width: size.width, height, transform: [{ scaleY: size.height / height }] }}>
      {layers.map((layer) => (
        <PieceLayer key={layer.id} {...{ layer, frame, unit, seconds, prefix }} />
      ))}
    </View>
  );
}
