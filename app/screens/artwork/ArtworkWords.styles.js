import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  description: { gap: 6, marginTop: space.sm },
  language: { alignSelf: "flex-start" },
});
