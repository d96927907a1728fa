import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../theme";

export default StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radii.artwork },
  preview: {
    position: "absolute",
    right: space.md,
    bottom: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  words: { gap: space.xs },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
