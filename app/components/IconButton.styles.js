import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../theme";

export default StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.row,
  },
  overPicture: { backgroundColor: colors.scrim },
  pressed: { backgroundColor: colors.pressed },
});
