import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../components/Badge";
import LiveBadge from "../../components/LiveBadge";
import Text from "../../components/Text";
import { usePieceInputs } from "../../hooks/usePieceInputs";
import styles from "./WorkCaption.styles";

function InputsNow({ artwork }) {
  return <LiveBadge artwork={artwork} inputs={usePieceInputs()} />;
}

export default function WorkCaption({ artwork, place, preview }) {
  const { t } = useTranslation();
  return (
    <View style={styles.caption}>
      <View style={styles.badges}>
        {preview && (
          <Badge
            overPicture
            icon="lock-closed-outline"
            iconTone="accent"
            label={t("artwork.preview")}
          />
        )}
        {artwork.type === "realtime" && <InputsNow artwork={artwork} />}
        {place && (
          <Badge
            overPicture
            label={t("playlists.place", {
              position: place.position,
              total: place.total,
              name: place.playlist.name,
            })}
            style={styles.place}
          />
        )}
      </View>
      <Text role="heading" aria-level={1} variant="workTitle" numberOfLines={2}>
        {artwork.title}
      </Text>
      <Text numberOfLines={1}>{artwork.artistName}</Text>
    </View>
  );
}
