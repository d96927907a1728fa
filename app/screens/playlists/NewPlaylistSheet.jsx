import { useTranslation } from "react-i18next";
import { playlistName } from "../../../core/playlists.js";
import NameForm from "../../components/NameForm";
import Sheet from "../../components/Sheet";
import { usePlaylistEdits } from "../../hooks/usePlaylistEdits";

export default function NewPlaylistSheet({ artworkIds = [], onCreated, ...sheet }) {
  const { t } = useTranslation();
  const edits = usePlaylistEdits();
  return (
    <Sheet title={t("playlists.new")} {...sheet}>
      <NameForm
        rule={playlistName}
        saveLabel={t("common.create")}
        onSave={(name) => edits.create({ name, artworkIds }).then(onCreated)}
      />
    </Sheet>
  );
}
