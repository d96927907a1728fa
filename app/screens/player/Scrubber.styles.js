import { StyleSheet } from "react-native";
import { sizes, space } from "../../theme";

export default StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  slider: { flex: 1, height: sizes.touch },
});
