import { useTranslation } from "react-i18next";
import ArtworkPicture from "./ArtworkPicture";
import Row from "./Row";

export default function PlaylistRow({ playlist, ...row }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<ArtworkPicture artwork={playlist.covers[0]} />}
      title={playlist.name}
      subtitle={t("common.works", { count: playlist.itemCount })}
      {...row}
    />
  );
}
