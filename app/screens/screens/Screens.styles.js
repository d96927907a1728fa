import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  aboveList: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
