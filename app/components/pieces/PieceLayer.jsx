import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";
import { poseAt } from "../../../core/pieces/motion.js";
import PieceShapes from "./PieceShapes";
import styles from "./PieceLayer.styles";

/** The layer's box in whole points. One that never moves needs nothing outside the picture. */
function boxOf({ bounds, motion }, frame, unit) {
  const limits = [frame.width, frame.height];
  const [left, top, right, bottom] = bounds.map(
    (edge, side) => unit * (motion ? edge : Math.min(Math.max(edge, 0), limits[side % 2])),
  );
  return {
    left: Math.floor(left),
    top: Math.floor(top),
    width: Math.ceil(right) - Math.floor(left),
    height: Math.ceil(bottom) - Math.floor(top),
  };
}

function Moving({ motion, box, unit, seconds, children }) {
  // A view turns about its centre.
  const pivotX = motion.pivot[0] * unit - box.left - box.width / 2;
  const pivotY = motion.pivot[1] * unit - box.top - box.height / 2;
  const pose = useAnimatedStyle(() => {
    const { x, y, turn, scale, opacity } = poseAt(motion, seconds.get());
    return {
      opacity,
      transform: [
        { translateX: x * unit + pivotX },
        { translateY: y * unit + pivotY },
        { rotate: `${turn.toFixed(4)}deg` },
        { scale },
        { translateX: -pivotX },
        { translateY: -pivotY },
      ],
    };
  });
  return <Animated.View style={[styles.layer, box, pose]}>{children}</Animated.View>;
}

/**
 * Phones draw SVG on the CPU, and draw all of it again when any part changes. So each layer is a
 * drawing of its own, and a frame only moves finished drawings, on the UI thread and the GPU.
 */
export default function PieceLayer({ layer, frame, unit, seconds, prefix }) {
  const box = boxOf(layer, frame, unit);
  const viewBox = [box.left, box.top, box.width, box.height].map((edge) => edge / unit).join(" ");
  const drawing = (
    <Svg width={box.width} height={box.height} viewBox={viewBox}>
      <PieceShapes layer={layer} prefix={prefix} />
    </Svg>
  );
  if (!layer.motion) return <View style={[styles.layer, box]}>{drawing}</View>;
  return (
    <Moving motion={layer.motion} box={box} unit={unit} seconds={seconds}>
      {drawing}
    </Moving>
  );
}
