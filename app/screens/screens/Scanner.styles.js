import { StyleSheet } from "react-native";
import { colors, glow, radii, space } from "../../theme";

export default StyleSheet.create({
  viewfinder: {
    height: 260,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.gutter,
    overflow: "hidden",
    borderRadius: radii.artwork,
    backgroundColor: colors.placeholder,
  },
  target: {
    width: 190,
    height: 190,
    borderRadius: 36,
    borderWidth: 3,
    borderColor: colors.accent,
    ...glow,
  },
  emblem: { width: 108, height: 108, alignItems: "center", justifyContent: "center" },
});
