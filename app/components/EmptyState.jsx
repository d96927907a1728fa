import { View } from "react-native";
import Button from "./Button";
import styles from "./EmptyState.styles";
import Icon from "./Icon";
import Text from "./Text";

/** `action` holds the props of the button that says what to do next. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.empty}>
      <View style={styles.emblem}>
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <Button variant="accent" style={styles.action} {...action} /> : null}
    </View>
  );
}
