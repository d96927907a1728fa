import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: space.md },
  mark: { width: 20, alignItems: "center" },
  name: { flex: 1 },
});
