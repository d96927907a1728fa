import { View } from "react-native";
import styles from "./FactGrid.styles";
import Icon from "./Icon";
import Text from "./Text";

/** Two columns of `facts`, each `{ icon, label, value }`. */
export default function FactGrid({ facts }) {
  return (
    <View style={styles.grid}>
      {facts.map(({ icon, label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Icon name={icon} size={18} tone="accent" />
          <View style={styles.words}>
            <Text variant="chip" tone="secondary">
              {label}
            </Text>
            <Text variant="chip">{value}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
