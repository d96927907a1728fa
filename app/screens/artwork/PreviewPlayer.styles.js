import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../theme";

export default StyleSheet.create({
  frame: {
    width: "100%",
    borderRadius: radii.artwork,
    overflow: "hidden",
    backgroundColor: colors.placeholder,
  },
  badge: { position: "absolute", top: 10, left: 10 },
  buttons: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    flexDirection: "row",
    gap: 6,
  },
});
