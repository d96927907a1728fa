import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  // A long status or amount drops under the name rather than squeeze it.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});
