import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ArtworkPicture from "../../components/ArtworkPicture";
import IconButton from "../../components/IconButton";
import Row from "../../components/Row";
import Text from "../../components/Text";
import { useOpenedWork } from "../../hooks/useDownloads";
import { useFormat } from "../../hooks/useFormat";
import { useOfflineAccess } from "../../hooks/useOfflineAccess";

export default function StoredRow({ download, onDelete }) {
  const { artworkId, bytes, localPath } = download;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const artwork = useOpenedWork(artworkId)?.artwork;
  const access = useOfflineAccess(download);
  const title = artwork?.title ?? t("common.loading");

  return (
    <Row
      leading={<ArtworkPicture artwork={artwork} dimmed={!access.plays} />}
      title={title}
      subtitle={localPath ? format.bytes(bytes) : t("common.types.realtime")}
      onPress={() => navigation.navigate("Artwork", { id: artworkId })}
      action={
        <IconButton
          icon="trash-outline"
          size={20}
          tone="secondary"
          label={t("downloads.deleteWork", { title })}
          onPress={() =>
            onDelete({ ids: [artworkId], question: t("downloads.confirmDelete", { title }) })
          }
        />
      }
    >
      <Text variant="caption" tone={access.warns ? "accent" : "secondary"}>
        {access.words}
      </Text>
    </Row>
  );
}
