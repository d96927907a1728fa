import Svg, { G } from "react-native-svg";
import { SECOND } from "../../../core/clock.js";
import { poseAt } from "../../../core/pieces/motion.js";
import { composeScene } from "../../../core/pieces/scene.js";
import { transformOf } from "../../../core/pieces/svg.js";
import PieceShapes from "./PieceShapes";

function posed(motion, at) {
  if (!motion) return {};
  const pose = poseAt(motion, at / SECOND);
  // A group's own opacity would cost Android a bitmap the size of the picture.
  return {
    transform: transformOf(pose, motion.pivot),
    fillOpacity: pose.opacity,
    strokeOpacity: pose.opacity,
  };
}

/** One drawing with no animation behind it, for cards and rows. */
export default function StillPiece({ piece, inputs, frame, size, prefix }) {
  const { layers } = composeScene(piece, frame, inputs);
  return (
    <Svg {...size} viewBox={`0 0 ${frame.width} ${frame.height}`} preserveAspectRatio="none">
      {layers.map((layer) => (
        <G key={layer.id} {...posed(layer.motion, inputs.at)}>
          <PieceShapes layer={layer} prefix={prefix} />
        </G>
      ))}
    </Svg>
  );
}
