import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

const HALF_GAP = 3;

export default StyleSheet.create({
  chart: { flexDirection: "row", marginHorizontal: -HALF_GAP },
  month: { flex: 1, gap: 6 },
  track: { height: 96, justifyContent: "flex-end", paddingHorizontal: HALF_GAP },
  bar: { minHeight: 2, borderRadius: radii.badge, backgroundColor: colors.outline },
  checked: { backgroundColor: colors.accent },
});
