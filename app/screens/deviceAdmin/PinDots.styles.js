import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../theme";

export default StyleSheet.create({
  dots: { flexDirection: "row", gap: space.gutter, paddingTop: space.sm },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  refused: { borderColor: colors.danger },
});
