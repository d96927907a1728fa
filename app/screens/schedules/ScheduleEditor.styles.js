import { StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../theme";

export default StyleSheet.create({
  weekdays: { flexDirection: "row", marginHorizontal: -2 },
  weekdayTarget: { flex: 1, paddingHorizontal: 2 },
  weekday: {
    minHeight: sizes.touch + space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  time: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: space.md },
  timeField: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  slider: { flexGrow: 8, flexBasis: 140, height: 48 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1 },
});
