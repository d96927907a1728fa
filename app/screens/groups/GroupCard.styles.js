import { StyleSheet } from "react-native";
import { radii, space } from "../../theme";

export default StyleSheet.create({
  card: { paddingVertical: space.md },
  pictures: { flexDirection: "row", gap: space.xs },
  picture: { flex: 1, maxWidth: "50%", aspectRatio: 16 / 10, borderRadius: radii.picture },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flex: 1, gap: 2 },
});
