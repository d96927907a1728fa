import { StyleSheet } from "react-native";
import { colors, radii, space } from "../theme";

export default StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radii.row,
  },
  message: { flex: 1, paddingVertical: 10 },
  accent: { backgroundColor: colors.accentWash },
  danger: { backgroundColor: colors.dangerWash },
  secondary: { backgroundColor: colors.surface },
});
