import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  reason: { marginBottom: space.sm },
});
