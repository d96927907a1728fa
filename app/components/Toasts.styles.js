import { StyleSheet } from "react-native";
import { colors, radii, space } from "../theme";

export default StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: 520,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, paddingVertical: space.gutter },
});
