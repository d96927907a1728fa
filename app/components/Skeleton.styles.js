import { StyleSheet } from "react-native";
import { colors, radii, space } from "../theme";

export default StyleSheet.create({
  stack: { gap: space.sm },
  picture: {
    aspectRatio: 1.55,
    marginBottom: space.sm,
    borderRadius: radii.artwork,
    backgroundColor: colors.placeholder,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.gutter,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  thumb: { width: 72, height: 46, borderRadius: radii.picture, backgroundColor: colors.surface },
  lines: { flex: 1, gap: space.sm },
  line: { width: "62%", height: 12, borderRadius: radii.badge, backgroundColor: colors.pressed },
  shortLine: { width: "38%", backgroundColor: colors.surface },
});
