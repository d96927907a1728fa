import { View } from "react-native";
import { colors } from "../theme";
import styles from "./StatusDot.styles";

/** Colour never speaks alone, so put the state in words beside it. */
export default function StatusDot({ tone }) {
  return <View style={[styles.dot, { backgroundColor: colors[tone] }]} />;
}
