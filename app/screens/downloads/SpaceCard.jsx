import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import { useFormat } from "../../hooks/useFormat";
import styles from "./SpaceCard.styles";

const SMALLEST_VISIBLE_SHARE = 0.02;

/** A size beside the phone's free space. `share` is how much of the bar it fills. */
export default function SpaceCard({ bytes, freeBytes, share }) {
  const { t } = useTranslation();
  const format = useFormat();
  const known = freeBytes !== null;
  return (
    <Card>
      <View style={styles.figures}>
        <Text variant="figure">{format.bytes(bytes)}</Text>
        {known ? (
          <Text variant="caption" tone="secondary">
            {t("downloads.free", { size: format.bytes(freeBytes) })}
          </Text>
        ) : null}
      </View>
      <ProgressBar
        thick
        label={t("downloads.spaceUsed")}
        value={known && bytes > 0 ? Math.max(SMALLEST_VISIBLE_SHARE, share) : 0}
      />
    </Card>
  );
}
