import { StyleSheet } from "react-native";
import { colors, radii, space } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.gutter,
    borderRadius: radii.row,
  },
  besideAction: { paddingRight: space.xs },
  pressed: { backgroundColor: colors.surface },
  words: { flex: 1, gap: 2 },
  subtitleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  subtitle: { flexShrink: 1 },
  action: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
});
