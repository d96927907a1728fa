import { StyleSheet } from "react-native";
import { colors, fonts, glow, radii, space } from "../../theme";

export default StyleSheet.create({
  pad: { alignItems: "center", gap: 14 },
  shortPad: { gap: space.sm },
  message: { minHeight: 24 },
  row: { flexDirection: "row", gap: 20 },
  key: { width: 74, height: 74, alignItems: "center", justifyContent: "center", borderRadius: 24 },
  shortKey: { height: 56, borderRadius: radii.artwork },
  digitKey: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  pressed: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  digit: { fontFamily: fonts.regular },
  submitKey: { borderWidth: 2, borderColor: colors.outline },
  ready: { borderColor: colors.accent, ...glow },
});
