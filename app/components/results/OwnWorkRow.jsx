import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useResultFormat } from "../../hooks/useResultFormat";
import ArtworkPicture from "../ArtworkPicture";
import Badge from "../Badge";
import Card from "../Card";
import Text from "../Text";
import styles from "./rows.styles";
import { REVIEW_TONES } from "./tones";

export default function OwnWorkRow({ work, onPress }) {
  const { t } = useTranslation();
  const format = useResultFormat();
  const { artwork, reviewStatus, reviewReason } = work;
  const summary =
    reviewStatus === "live"
      ? format.playsAndScreens(work)
      : (reviewReason ?? t("artist.submitted", { date: format.date(work.submittedAt) }));

  return (
    <Card onPress={onPress} style={styles.row}>
      <ArtworkPicture artwork={artwork} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {artwork.title}
          </Text>
          <Badge label={t(`artist.review.${reviewStatus}`)} tone={REVIEW_TONES[reviewStatus]} />
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {summary}
        </Text>
      </View>
    </Card>
  );
}
