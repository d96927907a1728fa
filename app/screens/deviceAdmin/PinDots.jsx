import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { PIN_MIN_DIGITS } from "../../../core/pin.js";
import styles from "./PinDots.styles";

const SHAKE = [-12, 10, -7, 4, 0];

/** A dot for each digit typed. They shake each time that `refused` turns true. */
export default function PinDots({ count, refused }) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (refused) offset.set(withSequence(...SHAKE.map((x) => withTiming(x, { duration: 55 }))));
  }, [refused, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t("deviceAdmin.pin.digits", { count })}
      style={[styles.dots, shake]}
    >
      {Array.from({ length: Math.max(count, PIN_MIN_DIGITS) }, (_, place) => (
        <View
          key={place}
          style={[styles.dot, refused && styles.refused, place < count && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}
