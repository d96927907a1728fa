import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArtworkPicture from "../../components/ArtworkPicture";
import Badge from "../../components/Badge";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import WorkMarks from "../../components/WorkMarks";
import { useFormat } from "../../hooks/useFormat";
import styles from "./WorkCard.styles";

export default function WorkCard({ artwork }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate("Artwork", { id: artwork.id })}
      style={styles.card}
    >
      {/* The words come first, for a screen reader; the column is drawn in reverse. */}
      <View>
        <Text variant="workName" numberOfLines={1}>
          {artwork.title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {artwork.artistName}
        </Text>
      </View>
      <View>
        <ArtworkPicture artwork={artwork} style={styles.picture} />
        <WorkMarks overPicture artwork={artwork} />
        {artwork.type === "video" ? (
          <Badge overPicture label={format.duration(artwork.durationSec)} style={styles.length} />
        ) : (
          <Badge
            overPicture
            icon="pulse-outline"
            iconTone="accent"
            label={t("common.types.realtime")}
            style={styles.length}
          />
        )}
      </View>
    </Touchable>
  );
}
