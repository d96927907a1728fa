import { View } from "react-native";
import styles from "./Section.styles";
import Text from "./Text";

export default function Section({ title, action, children, style }) {
  return (
    <View style={[styles.section, style]}>
      {title ? (
        <View style={styles.head}>
          <Text
            role="heading"
            aria-level={2}
            variant="section"
            tone="secondary"
            style={styles.title}
          >
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
    </View>
  );
}
