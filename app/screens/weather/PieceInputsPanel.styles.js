import { StyleSheet } from "react-native";
import { sizes, space } from "../../theme";

export default StyleSheet.create({
  panel: { gap: space.md },
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.sm },
  conditions: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: 6 * sizes.touch + 5 * space.xs,
    columnGap: space.xs,
  },
  condition: { flexGrow: 1 },
});
