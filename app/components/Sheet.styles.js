import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  dock: { justifyContent: "flex-end", alignItems: "center", marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  dialog: { flexGrow: 1, flexShrink: 1 },
  head: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.gutter,
  },
  title: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  body: { gap: space.md, paddingHorizontal: space.gutter },
  fill: { flex: 1 },
});
