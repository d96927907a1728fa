import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter },
  header: { gap: space.sm, paddingBottom: space.sm },
});
