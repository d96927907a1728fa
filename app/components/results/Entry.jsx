import { View } from "react-native";
import Text from "../Text";
import styles from "./Entry.styles";

/** A line of a ledger: what it is on the left, and its figure on the right. */
export default function Entry({ label, notes = [], value, tone, variant = "body", ruled }) {
  return (
    <View accessible style={[styles.entry, ruled && styles.ruled]}>
      <View style={styles.words}>
        <Text variant={variant} tone={tone}>
          {label}
        </Text>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" tone="secondary">
            {note}
          </Text>
        ))}
      </View>
      <Text variant="section" tabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}
