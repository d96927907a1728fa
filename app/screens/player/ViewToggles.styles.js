import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  toggles: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
});
