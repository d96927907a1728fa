import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  fitAndRotation: { gap: space.xs },
  nowShowing: { gap: space.md },
  workTitle: { fontSize: 28 },
  buttonInRow: { alignSelf: "flex-start", maxWidth: "100%", marginTop: space.sm },
  progressInRow: { marginTop: space.sm },
});
