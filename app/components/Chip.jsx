import { View } from "react-native";
import styles from "./Chip.styles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** `role` is "radio", "checkbox" or "button". With `iconOnly`, the label is only read aloud. */
export default function Chip({
  label,
  icon,
  iconOnly,
  selected = false,
  role = "radio",
  style,
  ...props
}) {
  const tone = selected ? "accent" : "text";
  return (
    <Touchable
      haptic
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, iconOnly && styles.iconOnly, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={17} tone={tone} /> : null}
        {iconOnly ? null : (
          <Text variant="chip" tone={tone}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
