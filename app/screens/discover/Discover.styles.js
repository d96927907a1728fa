import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
