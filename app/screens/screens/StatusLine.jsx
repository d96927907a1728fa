import { View, useWindowDimensions } from "react-native";
import StatusDot from "../../components/StatusDot";
import Text from "../../components/Text";
import { dotted } from "./playerStatus";
import styles from "./StatusLine.styles";

const ROOMY_WIDTH = 360;

/** A dot and its words. Where there is room, `text` is cut short to keep `aside` on its line. */
export default function StatusLine({ tone, text, aside, centered }) {
  const { width, fontScale } = useWindowDimensions();
  const oneLine = Boolean(aside) && width / fontScale >= ROOMY_WIDTH;

  return (
    <View style={[styles.line, centered && styles.centered]}>
      <StatusDot tone={tone} />
      <Text
        variant="caption"
        tone="secondary"
        numberOfLines={oneLine ? 1 : undefined}
        style={styles.text}
      >
        {oneLine ? text : dotted(text, aside)}
      </Text>
      {oneLine && (
        <Text variant="caption" tone="secondary" style={styles.aside}>
          {`· ${aside}`}
        </Text>
      )}
    </View>
  );
}
