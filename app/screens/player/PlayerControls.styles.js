import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";

export default StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: "space-between",
    padding: space.gutter,
    paddingBottom: space.lg,
    pointerEvents: "box-none",
  },
  group: { gap: space.sm, pointerEvents: "box-none" },
  top: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  skipped: { backgroundColor: colors.raised },
});
