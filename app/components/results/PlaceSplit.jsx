import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useResultFormat } from "../../hooks/useResultFormat";
import Icon from "../Icon";
import ProgressBar from "../ProgressBar";
import Text from "../Text";
import styles from "./PlaceSplit.styles";

const ICONS = { wall: "tv-outline", phone: "phone-portrait-outline" };

/** A month's time on walls against its time on phones. */
export default function PlaceSplit({ result }) {
  const { t } = useTranslation();
  const format = useResultFormat();

  return (
    <View style={styles.places}>
      {Object.entries(ICONS).map(([place, icon]) => {
        const label = t(`artist.place.${place}`);
        return (
          <View key={place} style={styles.place}>
            <View accessible style={styles.words}>
              <Icon name={icon} size={18} tone="accent" />
              <Text variant="chip" style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" tone="secondary" tabular>
                {format.playsAndTime(result[place])}
              </Text>
            </View>
            <ProgressBar label={label} value={result[place].seconds / result.seconds} />
          </View>
        );
      })}
    </View>
  );
}
