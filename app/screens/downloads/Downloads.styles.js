import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  summary: { marginBottom: space.gutter },
});
