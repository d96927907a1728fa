import { StyleSheet } from "react-native";
import { fonts } from "../../theme";

export default StyleSheet.create({
  code: {
    minHeight: 58,
    fontFamily: fonts.semibold,
    fontSize: 24,
    letterSpacing: 4,
    textAlign: "center",
  },
});
