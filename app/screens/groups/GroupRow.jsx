import { useTranslation } from "react-i18next";
import ArtworkPicture from "../../components/ArtworkPicture";
import Row from "../../components/Row";
import { groupTone, onlineLine } from "./groupStatus";

export default function GroupRow({ group, ...row }) {
  const { t } = useTranslation();
  const member = group.previews.find(({ nowPlayingArtwork }) => nowPlayingArtwork);
  return (
    <Row
      leading={
        <ArtworkPicture
          artwork={member?.nowPlayingArtwork}
          place={member?.city}
          icon="grid-outline"
        />
      }
      title={group.name}
      subtitle={onlineLine(group, t)}
      dot={groupTone(group)}
      {...row}
    />
  );
}
