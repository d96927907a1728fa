import { StyleSheet } from "react-native";
import { radii, space } from "../../theme";

export const CARD_INSET = 5;

export default StyleSheet.create({
  card: {
    flexDirection: "column-reverse",
    gap: 6,
    paddingHorizontal: CARD_INSET,
    paddingBottom: space.gutter,
  },
  picture: { width: "100%", aspectRatio: 1, borderRadius: radii.artwork },
  length: { position: "absolute", right: 10, bottom: 10, maxWidth: "86%" },
});
