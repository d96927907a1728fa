import { StyleSheet } from "react-native";
import { radii, space } from "../../theme";

export default StyleSheet.create({
  card: { padding: space.md },
  cover: { aspectRatio: 2.9, borderRadius: radii.picture },
  line: { flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.xs },
  words: { flex: 1, gap: 2 },
});
