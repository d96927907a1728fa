import { useState } from "react";
import { View } from "react-native";
import styles from "./RotatedFrame.styles";

/** Fills its parent with children turned by `rotation`; a quarter turn swaps their sides. */
export default function RotatedFrame({ rotation, children }) {
  const [size, setSize] = useState(null);
  const sides =
    size && rotation % 180 !== 0 ? { width: size.height, height: size.width } : styles.upright;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={[sides, { transform: [{ rotate: `${rotation}deg` }] }]}>{children}</View>
    </View>
  );
}
