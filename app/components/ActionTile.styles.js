import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  tile: { flex: 1, alignItems: "center", gap: space.xs, padding: space.xs, paddingVertical: 10 },
  label: { alignSelf: "stretch", fontSize: 12, lineHeight: 16 },
});
