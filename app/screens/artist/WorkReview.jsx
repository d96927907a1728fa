import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArtworkPicture from "../../components/ArtworkPicture";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import { REVIEW_TONES } from "../../components/results/tones";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormat } from "../../hooks/useFormat";
import StudioButton from "./StudioButton";
import styles from "./WorkReview.styles";

/** The work itself, to preview at any status, and where its review stands. */
export default function WorkReview({ work: { artwork, reviewStatus, reviewReason, submittedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();

  return (
    <>
      <Touchable
        aria-label={t("artist.preview")}
        onPress={() => navigation.navigate("Player", { artworkId: artwork.id })}
      >
        <ArtworkPicture large artwork={artwork} style={styles.picture} />
        <View style={styles.preview}>
          <Icon name="play" size={16} tone="accent" />
          <Text variant="chip">{t("artist.preview")}</Text>
        </View>
      </Touchable>
      <View style={styles.words}>
        <Text role="heading" aria-level={1} variant="workTitle">
          {artwork.title}
        </Text>
        <View style={styles.status}>
          <Badge label={t(`artist.review.${reviewStatus}`)} tone={REVIEW_TONES[reviewStatus]} />
          <Text variant="caption" tone="secondary">
            {t("artist.submitted", { date: format.date(submittedAt) })}
          </Text>
        </View>
      </View>
      {reviewStatus === "live" ? null : (
        <Card>
          {reviewReason ? <Text>{t("artist.reason", { reason: reviewReason })}</Text> : null}
          <Text tone="secondary">{t(`artist.reviewHelp.${reviewStatus}`)}</Text>
          <StudioButton />
        </Card>
      )}
    </>
  );
}
