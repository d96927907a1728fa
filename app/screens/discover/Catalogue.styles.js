import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../theme";
import { CARD_INSET } from "./WorkCard.styles";

export default StyleSheet.create({
  skeleton: { gap: space.gutter, paddingHorizontal: CARD_INSET },
  blank: { borderRadius: radii.artwork, backgroundColor: colors.placeholder },
  blankFeature: { width: "100%", aspectRatio: 1.5, maxHeight: 440 },
  blankPair: { flexDirection: "row", gap: 2 * CARD_INSET },
  blankCard: { flex: 1, aspectRatio: 1 },
});
