import { StyleSheet } from "react-native";
import { colors } from "./theme";

export default StyleSheet.create({
  room: { flex: 1, overflow: "hidden", backgroundColor: colors.ground },
});
