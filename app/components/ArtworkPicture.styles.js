import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.placeholder,
  },
  thumb: { width: 72, height: 46, borderRadius: radii.picture },
  dimmed: { opacity: 0.4 },
});
