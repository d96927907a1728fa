import { View } from "react-native";
import Chip from "./Chip";
import styles from "./ChipGroup.styles";
import Text from "./Text";

/** One choice among `options`, each `{ value, label, icon? }`. */
export default function ChipGroup({ label, showLabel, options, value, onChange, disabled }) {
  return (
    <View style={styles.line}>
      {showLabel ? <Text variant="label">{label}</Text> : null}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            selected={option === value}
            disabled={disabled}
            onPress={() => onChange(option)}
            {...chip}
          />
        ))}
      </View>
    </View>
  );
}
