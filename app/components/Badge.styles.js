import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  overPicture: { backgroundColor: colors.scrim, borderColor: "transparent" },
  label: { flexShrink: 1 },
});
