import { StyleSheet } from "react-native";

export default StyleSheet.create({
  cover: { width: "100%", flexDirection: "row", gap: 3, overflow: "hidden" },
  first: { flex: 2 },
  others: { flex: 1, gap: 3 },
  other: { flex: 1 },
});
