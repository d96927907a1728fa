import { View } from "react-native";
import styles from "./Badge.styles";
import Icon from "./Icon";
import Text from "./Text";

/** With `iconOnly`, the label is only read aloud. */
export default function Badge({
  label,
  icon,
  iconOnly,
  iconTone,
  overPicture,
  tone = overPicture ? "text" : "secondary",
  style,
}) {
  const spoken = iconOnly ? { role: "img", "aria-label": label } : null;
  return (
    <View style={[styles.badge, overPicture && styles.overPicture, style]} {...spoken}>
      {icon ? <Icon name={icon} size={iconOnly ? 15 : 11} tone={iconTone ?? tone} /> : null}
      {iconOnly ? null : (
        <Text variant="tiny" tone={tone} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}
