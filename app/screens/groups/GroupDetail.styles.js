import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  header: { gap: space.gutter, paddingBottom: space.sm },
});
