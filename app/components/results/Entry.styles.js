import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";

export default StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "baseline", gap: space.md },
  ruled: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
  words: { flex: 1 },
  value: { maxWidth: "60%", textAlign: "right" },
});
