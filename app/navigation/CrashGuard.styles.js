import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  fallback: {
    flex: 1,
    justifyContent: "center",
    padding: space.gutter,
    backgroundColor: colors.ground,
  },
});
