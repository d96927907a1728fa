import { View } from "react-native";
import Icon from "./Icon";
import styles from "./Row.styles";
import StatusDot from "./StatusDot";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A list row. `trailing` is decoration inside the row's own target, in place of the chevron;
 * `action` is a control of its own beside it. Children go under the subtitle.
 */
export default function Row({
  icon,
  leading,
  title,
  subtitle,
  subtitleTone = "secondary",
  dot,
  danger,
  trailing,
  action,
  children,
  style,
  ...props
}) {
  const chevron = props.onPress && !action && <Icon name="chevron-forward" tone="secondary" />;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={danger ? "danger" : "accent"} /> : leading}
      <View style={styles.words}>
        <Text variant="label" tone={danger ? "danger" : "text"} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <View style={styles.subtitleLine}>
            {dot ? <StatusDot tone={dot} /> : null}
            <Text variant="caption" tone={subtitleTone} style={styles.subtitle}>
              {subtitle}
            </Text>
          </View>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const main = [styles.main, action && styles.besideAction];

  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable style={main} pressedStyle={styles.pressed} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}
