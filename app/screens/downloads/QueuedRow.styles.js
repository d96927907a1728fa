import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  progress: { marginTop: space.xs },
  sideBySide: { flexDirection: "row" },
});
