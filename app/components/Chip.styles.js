import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../theme";

export default StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  iconOnly: { paddingHorizontal: 0 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
