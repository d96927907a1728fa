import { StyleSheet } from "react-native";
import { radii, space } from "../../theme";

export default StyleSheet.create({
  content: { gap: space.gutter },
  cover: { aspectRatio: 2.1, borderRadius: radii.artwork },
});
