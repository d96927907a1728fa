import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import styles from "./PlaylistCard.styles";
import PlaylistCover from "./PlaylistCover";

export default function PlaylistCard({ playlist, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      {playlist.covers.length > 0 && <PlaylistCover works={playlist.covers} style={styles.cover} />}
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {playlist.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {t("common.works", { count: playlist.itemCount })}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="secondary" />
      </View>
    </Card>
  );
}
