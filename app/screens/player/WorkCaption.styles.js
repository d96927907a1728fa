import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  caption: { pointerEvents: "none" },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: space.sm,
    marginBottom: space.xs,
  },
  place: { maxWidth: "100%" },
});
