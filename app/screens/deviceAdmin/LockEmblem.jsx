import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { SECOND } from "../../../core/clock.js";
import { PIN_LOCK_MS } from "../../../core/pin.js";
import Icon from "../../components/Icon";
import { colors } from "../../theme";
import styles, { SIZE } from "./LockEmblem.styles";

const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2 };
const AROUND = 2 * Math.PI * CIRCLE.r;

/** A padlock, with a ring that runs down while entry is locked. */
export default function LockEmblem({ secondsLocked }) {
  const left = (secondsLocked * SECOND) / PIN_LOCK_MS;
  return (
    <View aria-hidden style={styles.emblem}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} fill={colors.accentWash} />
          {left > 0 ? (
            <Circle
              {...CIRCLE}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={[AROUND * left, AROUND]}
            />
          ) : null}
        </Svg>
      </View>
      <Icon name="lock-closed-outline" size={24} tone="accent" />
    </View>
  );
}
