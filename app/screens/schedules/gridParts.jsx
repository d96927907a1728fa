// What the week and the day are both drawn from. A `scale` is `{ firstHour, hourHeight }`.
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import styles from "./grid.styles";
import { useScheduleWords } from "./useScheduleWords";

const THINNEST_BLOCK = 4;

export const hoursOf = ({ firstHour }) =>
  Array.from({ length: 24 - firstHour }, (_, n) => firstHour + n);

export const topOf = (minute, { firstHour, hourHeight }) => (minute / 60 - firstHour) * hourHeight;

export function placeOf({ from, to }, scale) {
  const top = topOf(from, scale);
  return { top, height: Math.max(THINNEST_BLOCK, topOf(to, scale) - top - 1) };
}

export function HourLabels({ scale, every }) {
  const words = useScheduleWords();
  return (
    <View aria-hidden style={styles.hours}>
      {hoursOf(scale)
        .filter((hour) => hour % every === 0)
        .map((hour) => (
          <View key={hour} style={{ height: scale.hourHeight * every }}>
            <Text variant="tiny" tone="secondary" tabular style={styles.hourLabel}>
              {words.hour(hour)}
            </Text>
          </View>
        ))}
    </View>
  );
}

// A week holds dozens of these, so a real-time piece shows its thumbnail instead of being drawn.
export function BlockPicture({ entry }) {
  const cover = entry.playlist?.covers[0];
  return cover ? (
    <Image accessibilityLabel="" source={cover.thumbUrl} style={StyleSheet.absoluteFill} />
  ) : null;
}

export function GroupBlock({ block, scale }) {
  return (
    <View style={[styles.block, styles.behind, placeOf(block, scale)]}>
      <BlockPicture entry={block.entry} />
    </View>
  );
}

export function NowLine({ minute, scale }) {
  const top = topOf(minute, scale);
  return top < 0 ? null : <View style={[styles.now, { top }]} />;
}

export function ZoneLine({ tz, children }) {
  const words = useScheduleWords();
  return (
    <View style={styles.line}>
      <View style={styles.zone}>
        <Icon name="globe-outline" size={15} tone="accent" />
        <Text variant="caption" tone="secondary">
          {words.zone(tz)}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {children}
      </Text>
    </View>
  );
}
