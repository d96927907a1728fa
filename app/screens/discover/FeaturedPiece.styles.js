import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../theme";
import { CARD_INSET } from "./WorkCard.styles";

export default StyleSheet.create({
  feature: {
    marginHorizontal: CARD_INSET,
    marginBottom: space.gutter,
    borderRadius: radii.artwork,
    overflow: "hidden",
    backgroundColor: colors.placeholder,
  },
  piece: { width: "100%", aspectRatio: 1.5 },
  widePiece: { aspectRatio: 2.2 },
  caption: { justifyContent: "flex-end", padding: space.gutter },
  live: { position: "absolute", top: 10, left: 10 },
});
