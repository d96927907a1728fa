import { StyleSheet } from "react-native";
import { sizes, space } from "../theme";

export default StyleSheet.create({
  large: {
    minHeight: 72,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: space.md,
  },
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.xs,
  },
  side: { minWidth: sizes.touch, flexDirection: "row" },
  title: { flex: 1 },
});
