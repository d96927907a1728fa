import { StyleSheet } from "react-native";
import { colors, fonts } from "../theme";

export default StyleSheet.create({
  bar: { position: "absolute", borderTopColor: colors.hairline, elevation: 0 },
  frost: { flex: 1 },
  shade: { flex: 1, backgroundColor: colors.scrim },
  // Five labels share 320 points, so each may use its tab's padding too.
  label: {
    maxWidth: "120%",
    marginHorizontal: -5,
    fontFamily: fonts.medium,
    fontWeight: "normal",
    fontSize: 10,
    lineHeight: 15,
  },
});
