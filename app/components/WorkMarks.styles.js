import { StyleSheet } from "react-native";

export default StyleSheet.create({
  marks: { flexDirection: "row", alignItems: "center", gap: 6 },
  corner: { position: "absolute", top: 10, right: 10 },
  lock: { paddingHorizontal: 5, paddingVertical: 4 },
});
