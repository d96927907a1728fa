import { StyleSheet } from "react-native";
import { radii, space } from "../../theme";

export default StyleSheet.create({
  offers: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  offer: { width: "33.33%", gap: space.xs, padding: space.xs },
  picture: { width: "100%", aspectRatio: 4 / 3, borderRadius: radii.row },
});
