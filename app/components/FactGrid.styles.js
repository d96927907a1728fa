import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
  fact: { width: "50%", flexDirection: "row", gap: space.sm, paddingRight: space.sm },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
