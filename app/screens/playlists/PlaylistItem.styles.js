import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export default StyleSheet.create({
  // Opaque, so that a dragged row hides the rows under it.
  row: { backgroundColor: colors.placeholder },
  picture: { width: 48, height: 48, borderRadius: radii.picture },
  handle: { width: sizes.touch, height: 64, alignItems: "center", justifyContent: "center" },
});
