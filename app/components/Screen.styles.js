import { StyleSheet } from "react-native";
import { colors, sizes, space } from "../theme";

export default StyleSheet.create({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.ground },
  column: { flex: 1, width: "100%", maxWidth: sizes.column },
  wide: { maxWidth: sizes.wideColumn },
  banner: { marginHorizontal: space.gutter, marginTop: space.sm },
  content: { flexGrow: 1, gap: space.gutter },
});
