import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  groove: {
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    overflow: "hidden",
  },
  thick: { height: 8 },
  fill: { height: "100%", backgroundColor: colors.accent },
});
