import { View } from "react-native";
import styles from "./ActionTiles.styles";

export default function ActionTiles({ children }) {
  return <View style={styles.line}>{children}</View>;
}
