import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { motion } from "../theme";
import Row from "./Row";
import styles from "./SwitchRow.styles";

const THUMB_TRAVEL = 20;

export default function SwitchRow({ value, onChange, ...row }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.quick }) }],
  }));
  return (
    <Row
      haptic
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.groove, value && styles.grooveOn]}>
          <Animated.View style={[styles.knob, value && styles.knobOn, slide]} />
        </View>
      }
      {...row}
    />
  );
}
