import { View } from "react-native";
import styles from "./ProgressBar.styles";

/** `value` runs from 0 to 1. */
export default function ProgressBar({ value, label, thick, style }) {
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.groove, thick && styles.thick, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
