import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "../theme";

export const DAY_MINUTES = 24 * 60;
const STEP_MINUTES = 10;

export function withinDay(minute) {
  "worklet";
  return ((minute % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

/**
 * Drags and flings an endless ruler. `position` is in minutes and rests at `minute` when let go.
 * Becoming `live` takes the ruler out of a fling.
 */
export function useRulerDrag({ minute, live, pointsPerMinute, onChange }) {
  const position = useSharedValue(minute);
  const held = useSharedValue(false);

  useEffect(() => {
    if (live) held.set(false);
    else if (held.get()) return;
    const days = Math.round((position.get() - minute) / DAY_MINUTES);
    position.set(withTiming(minute + days * DAY_MINUTES, { duration: motion.gentle }));
  }, [minute, live, held, position]);

  useAnimatedReaction(
    () => withinDay(Math.round(position.get() / STEP_MINUTES) * STEP_MINUTES),
    (step, last) => {
      if (held.get() && last !== null && step !== last) scheduleOnRN(onChange, step);
    },
  );

  const gesture = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .failOffsetY([-14, 14])
    .onStart(() => {
      "worklet";
      held.set(true);
    })
    .onChange(({ changeX }) => {
      "worklet";
      position.set(position.get() - changeX / pointsPerMinute);
    })
    .onEnd(({ velocityX }) => {
      "worklet";
      const fling = { velocity: -velocityX / pointsPerMinute, deceleration: 0.985 };
      position.set(withDecay(fling, (finished) => finished && held.set(false)));
    });

  return { position, gesture };
}
