import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";

export default StyleSheet.create({
  veil: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.gutter,
    backgroundColor: colors.shade,
  },
});
