import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  bezel: {
    padding: 4,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  panel: {
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.picture - 1,
    pointerEvents: "none",
  },
  blank: { backgroundColor: colors.placeholder },
  dimmed: { opacity: 0.4 },
  picture: { position: "absolute", width: "100%", height: "100%" },
});
