import { StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../theme";

const across = { position: "absolute", left: 0, right: 0 };

export default StyleSheet.create({
  grid: { flexDirection: "row", gap: 3 },
  hours: { justifyContent: "flex-end", paddingRight: space.xs },
  hourLabel: { marginTop: -7 },
  day: { flex: 1 },
  dayName: { height: 28 },
  column: { borderRadius: radii.picture, backgroundColor: colors.surface },
  block: {
    ...across,
    overflow: "hidden",
    borderRadius: radii.picture,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  behind: { opacity: 0.35, borderStyle: "dashed", borderColor: colors.text, pointerEvents: "none" },
  now: {
    ...across,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: "none",
    boxShadow: `0 0 0 1.5px ${colors.ground}`,
  },
  hour: { ...across, borderTopWidth: 1, borderColor: colors.hairline },
  freeHour: { alignItems: "flex-end", justifyContent: "center", paddingRight: space.md },
  pressedHour: { backgroundColor: colors.accentWash },
  caption: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.scrim,
  },
  captionName: { flex: 1 },
  captionBehind: {
    position: "absolute",
    left: space.md,
    right: sizes.touch,
    pointerEvents: "none",
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  zone: { flexDirection: "row", alignItems: "center", gap: 6 },
});
