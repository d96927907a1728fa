import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import Icon from "./Icon";
import styles from "./Notice.styles";
import Text from "./Text";

/** A line of status, read aloud when it changes. `tone` is "accent", "danger" or "secondary". */
export default function Notice({
  message,
  tone = "accent",
  icon = "alert-circle-outline",
  action,
  style,
}) {
  useAnnouncement(tone === "danger" ? message : null);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, styles[tone], style]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}
