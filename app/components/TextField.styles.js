import { StyleSheet } from "react-native";
import { colors, fonts, radii, space } from "../theme";

export default StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.45 },
  // The amber border shows focus, so the platform's own ring is off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
