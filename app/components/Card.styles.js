import { StyleSheet } from "react-native";
import { colors, radii, space } from "../theme";

export default StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.pressed },
});
