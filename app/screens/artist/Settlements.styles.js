import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";

export default StyleSheet.create({
  totals: {
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
});
