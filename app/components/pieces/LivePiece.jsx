import { View } from "react-native";
import { composeScene } from "../../../core/pieces/scene.js";
import { useBlendedAir } from "../../hooks/useBlendedAir";
import { usePieceSeconds } from "../../hooks/usePieceSeconds";
import PieceLayer from "./PieceLayer";

export default function LivePiece({ pieceId, inputs, frame, size, prefix, paused }) {
  const seconds = usePieceSeconds(!paused);
  const air = useBlendedAir(inputs.weather);
  const { layers } = composeScene(pieceId, frame, inputs, air);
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
