import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  buttonInRow: { alignSelf: "flex-start", maxWidth: "100%", marginTop: space.sm },
  progressInRow: { marginTop: space.sm },
});
