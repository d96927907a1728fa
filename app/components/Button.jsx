import { ActivityIndicator } from "react-native-paper";
import { colors } from "../theme";
import styles from "./Button.styles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = {
  primary: "ground",
  accent: "accent",
  outline: "text",
  danger: "danger",
  text: "accent",
};

export default function Button({
  label,
  icon,
  variant = "primary",
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const tone = TONES[variant];
  return (
    <Touchable
      haptic
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, styles[variant], style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden size={16} color={colors[tone]} /> : null}
      {icon && !busy ? <Icon name={icon} size={small ? 16 : 20} tone={tone} /> : null}
      <Text variant={small ? "chip" : "section"} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
