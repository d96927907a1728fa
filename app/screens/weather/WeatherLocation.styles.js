import { StyleSheet } from "react-native";
import { radii, space } from "../../theme";

export default StyleSheet.create({
  outlook: { aspectRatio: 2, borderRadius: radii.artwork },
  choices: { gap: space.sm },
});
