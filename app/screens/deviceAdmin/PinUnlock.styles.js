import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  unlock: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.gutter },
});
