import { StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../theme";

export default StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  small: { minHeight: sizes.touch, gap: 6, paddingHorizontal: 14, paddingVertical: space.xs },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  accent: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  outline: { borderColor: colors.outline },
  danger: { backgroundColor: colors.dangerWash, borderColor: colors.danger },
  text: { paddingHorizontal: space.sm },
});
