import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  versions: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: space.gutter },
  version: { flexShrink: 1 },
  arrow: { marginBottom: 6 },
  badge: { alignSelf: "center", marginLeft: "auto" },
});
