import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { HOUR, MINUTE } from "../../core/clock.js";
import { useServices } from "../context/ServicesContext";
import { useFormat } from "../hooks/useFormat";
import { DAY_MINUTES, useRulerDrag, withinDay } from "../hooks/useRulerDrag";
import { colors } from "../theme";
import styles, { HOUR_WIDTH, TICKS_HEIGHT } from "./DayRuler.styles";
import Text from "./Text";

// The strip runs past both midnights, so that it can jump back a day unseen.
const SPARE_HOURS = 12;
const HOURS = Array.from({ length: 24 + SPARE_HOURS * 2 }, (_, index) => index);
const KEY_STEPS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
const NUDGE_MINUTES = 30;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const ticks = (hours, length) =>
  hours.map((hour) => `M${hour * HOUR_WIDTH} ${(TICKS_HEIGHT - length) / 2}v${length}`).join("");
const HOUR_TICKS = ticks(HOURS, 22);
const QUARTER_TICKS = ticks(
  HOURS.flatMap((hour) => [hour + 0.25, hour + 0.5, hour + 0.75]),
  10,
);

/** The day as a ruler that slides under a needle. `minute` counts from midnight. */
export default function DayRuler({ label, minute, live, onChange }) {
  const { screen } = useServices();
  const format = useFormat();

  function change(next) {
    if (Math.floor(next / 60) !== Math.floor(minute / 60)) screen.tap();
    onChange(next);
  }

  function nudge(steps) {
    const from = (steps > 0 ? Math.floor : Math.ceil)(minute / NUDGE_MINUTES);
    change(withinDay((from + steps) * NUDGE_MINUTES));
  }

  function pressKey(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    nudge(KEY_STEPS[event.key]);
  }

  const { position, gesture } = useRulerDrag({
    minute,
    live,
    pointsPerMinute: HOUR_WIDTH / 60,
    onChange: change,
  });
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: -(withinDay(position.get()) / 60 + SPARE_HOURS) * HOUR_WIDTH }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS takes its adjustable trait from this name, and not from role="slider".
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={(event) =>
          nudge(event.nativeEvent.actionName === "increment" ? 1 : -1)
        }
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={DAY_MINUTES}
        aria-valuenow={minute}
        aria-valuetext={format.time(minute * MINUTE, "UTC")}
        tabIndex={0}
        onKeyDown={pressKey}
        style={styles.ruler}
      >
        <Animated.View aria-hidden style={[styles.strip, slid]}>
          <Svg width={HOURS.length * HOUR_WIDTH} height={TICKS_HEIGHT}>
            <Path d={QUARTER_TICKS} stroke={colors.muted} />
            <Path d={HOUR_TICKS} stroke={colors.text} />
          </Svg>
          <View style={styles.hours}>
            {HOURS.filter((hour) => hour % 3 === 0).map((hour) => (
              <Text key={hour} variant="tiny" tone="secondary" centered tabular style={styles.hour}>
                {format.time((hour + SPARE_HOURS) * HOUR, "UTC")}
              </Text>
            ))}
          </View>
        </Animated.View>
        <LinearGradient
          colors={[colors.ground, "transparent", "transparent", colors.ground]}
          locations={[0, 0.25, 0.75, 1]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fade}
        />
        <View style={styles.needle} />
      </View>
    </GestureDetector>
  );
}
