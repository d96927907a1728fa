import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  list: { gap: space.sm },
  note: { marginTop: space.md },
});
