import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";

export default StyleSheet.create({
  places: {
    gap: space.gutter,
    paddingTop: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  place: { gap: space.sm },
  words: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  label: { flexGrow: 1 },
});
