import { useTranslation } from "react-i18next";
import ArtworkPicture from "../../components/ArtworkPicture";
import Row from "../../components/Row";
import Text from "../../components/Text";
import { useScheduleWords } from "./useScheduleWords";

export default function EntryRow({ entry, tz, ...row }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  return (
    <Row
      leading={<ArtworkPicture artwork={entry.playlist?.covers[0]} />}
      title={entry.playlistName}
      subtitle={words.when(entry, tz)}
      {...row}
    >
      {entry.playlist?.playableCount === 0 && (
        <Text variant="caption" tone="accent">
          {t("schedules.skipped")}
        </Text>
      )}
    </Row>
  );
}
