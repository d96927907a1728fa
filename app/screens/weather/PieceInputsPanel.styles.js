import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  panel: { gap: space.md },
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.sm },
  conditions: { flexDirection: "row", flexGrow: 1, columnGap: space.xs },
  condition: { flexGrow: 1 },
});
