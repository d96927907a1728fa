import { View } from "react-native";
import styles from "./Card.styles";
import Touchable from "./Touchable";

export default function Card({ style, ...props }) {
  return props.onPress ? (
    <Touchable style={[styles.card, style]} pressedStyle={styles.pressed} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}
