import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../theme";

export default StyleSheet.create({
  week: { paddingLeft: space.xs, paddingRight: space.xs },
  stripDay: {
    width: "100%",
    maxWidth: 52,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.ground,
  },
  chosenDay: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  above: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  hours: { paddingTop: space.md },
});
