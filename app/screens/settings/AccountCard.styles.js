import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  person: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, gap: 2 },
  flags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
