import { StyleSheet } from "react-native";
import { colors, glow, space } from "../theme";

export default StyleSheet.create({
  transport: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
  },
  skip: { width: 56, height: 56 },
  main: {
    width: 78,
    height: 78,
    borderRadius: 28,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.ground,
    ...glow,
  },
});
