import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: space.sm },
});
