import { useState } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice";
import PlaylistRow from "../../components/PlaylistRow";
import Row from "../../components/Row";
import Section from "../../components/Section";
import PlaylistPickerSheet from "../playlists/PlaylistPickerSheet";

export default function PlaylistField({ playlists, value, onChange, submitted }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const playlist = playlists.find(({ id }) => id === value);
  const open = () => setChoosing(true);

  function pick({ id }) {
    setChoosing(false);
    onChange(id);
  }

  return (
    <Section>
      {playlist ? (
        <PlaylistRow playlist={playlist} onPress={open} />
      ) : (
        <Row icon="albums-outline" title={t("schedules.choosePlaylist")} onPress={open} />
      )}
      {!playlist && submitted && <Notice tone="danger" message={t("schedules.needsPlaylist")} />}
      {playlist?.playableCount === 0 && (
        <Notice
          message={
            playlist.itemCount === 0 ? t("schedules.emptyPlaylist") : t("schedules.lockedPlaylist")
          }
        />
      )}
      <PlaylistPickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t("schedules.choosePlaylist")}
        onPick={pick}
      />
    </Section>
  );
}
