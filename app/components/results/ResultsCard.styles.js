import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  card: { gap: space.gutter, paddingTop: space.xs },
  head: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -space.md,
    marginBottom: -space.gutter,
  },
  name: { flex: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
});
