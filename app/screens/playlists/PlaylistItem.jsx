import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import ArtworkPicture from "../../components/ArtworkPicture";
import Icon from "../../components/Icon";
import IconButton from "../../components/IconButton";
import Row from "../../components/Row";
import WorkMarks from "../../components/WorkMarks";
import styles from "./PlaylistItem.styles";

/** `artwork` is null for a work that has left the catalogue. */
export default function PlaylistItem({ artwork, editable, onMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = artwork?.title ?? t("playlists.unavailable");

  return (
    <Row
      leading={<ArtworkPicture artwork={artwork} icon="eye-off-outline" style={styles.picture} />}
      title={title}
      subtitle={artwork?.artistName}
      trailing={artwork && <WorkMarks artwork={artwork} />}
      onPress={artwork ? () => navigation.navigate("Artwork", { id: artwork.id }) : undefined}
      style={styles.row}
      action={
        editable && (
          <>
            <IconButton
              icon="ellipsis-horizontal"
              size={20}
              tone="secondary"
              label={t("playlists.optionsFor", { title })}
              onPress={onMenu}
            />
            <Sortable.Handle>
              <View aria-hidden testID="drag-handle" style={styles.handle}>
                <Icon name="reorder-two-outline" size={24} tone="secondary" />
              </View>
            </Sortable.Handle>
          </>
        )
      }
    />
  );
}
