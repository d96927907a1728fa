import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useResultFormat } from "../../hooks/useResultFormat";
import Card from "../Card";
import Text from "../Text";
import styles from "./rows.styles";
import { SETTLEMENT_TONES } from "./tones";

export default function SettlementRow({ settlement, onPress }) {
  const { t } = useTranslation();
  const format = useResultFormat();
  const { period, amountMinor, currency, status } = settlement;

  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label" style={styles.name}>
            {format.month(period)}
          </Text>
          <Text variant="label" tabular>
            {format.money(amountMinor, currency)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="secondary" style={styles.name}>
            {format.share(settlement)}
          </Text>
          <Text variant="caption" tone={SETTLEMENT_TONES[status]}>
            {t(`artist.status.${status}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
