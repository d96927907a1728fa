import { StyleSheet } from "react-native";
import { sizes, space } from "../../theme";

export default StyleSheet.create({
  figure: { flexGrow: 1, minWidth: sizes.touch },
  narrow: { fontSize: 21 },
  previous: { marginTop: space.xs },
});
