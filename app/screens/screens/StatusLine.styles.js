import { StyleSheet } from "react-native";

export default StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  centered: { justifyContent: "center" },
  text: { flexShrink: 1 },
  aside: { flexShrink: 0, marginLeft: -2 },
});
