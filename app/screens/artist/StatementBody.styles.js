import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  head: { alignItems: "center", gap: space.xs, paddingVertical: space.sm },
  amount: { fontSize: 36, lineHeight: 46, letterSpacing: -0.6 },
  status: { alignSelf: "center" },
});
