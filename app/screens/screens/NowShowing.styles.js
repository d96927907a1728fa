import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  stack: { gap: space.md },
  status: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  statusText: { flexShrink: 1 },
});
