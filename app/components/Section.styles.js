import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  section: { gap: space.sm },
  head: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  title: { flexShrink: 1 },
});
