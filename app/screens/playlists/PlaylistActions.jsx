import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionTile from "../../components/ActionTile";
import ActionTiles from "../../components/ActionTiles";
import Button from "../../components/Button";
import ChipGroup from "../../components/ChipGroup";
import DownloadAction from "../../components/DownloadAction";
import OfflineReason from "../../components/OfflineReason";
import Section from "../../components/Section";
import Sheet from "../../components/Sheet";
import Text from "../../components/Text";
import { useOnline } from "../../hooks/useOnline";
import { usePlaylistEdits } from "../../hooks/usePlaylistEdits";
import { useWorkAccess } from "../../hooks/useWorkAccess";
import SendToScreenSheet from "../screens/SendToScreenSheet";

const STAYS = [null, 1, 2, 5, 10, 15, 30, 60];

export default function PlaylistActions({ playlist, works }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const edits = usePlaylistEdits();
  const { onPhone, onScreens } = useWorkAccess();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const sendable = works.some(onScreens);
  const watchable = works.some(onPhone);
  const play = {
    icon: "play-outline",
    label: t("common.play"),
    onPress: () => navigation.navigate("Player", { playlistId: playlist.id }),
  };
  const stayLabel = (minutes) =>
    minutes ? t("playlists.minutesEach", { minutes }) : t("playlists.onceThrough");

  function chooseStay(minutes) {
    edits.setStay(playlist.id, minutes);
    close();
  }

  return (
    <Section>
      {sendable ? (
        <Button
          icon="tv-outline"
          label={t("artwork.sendToScreen")}
          disabled={!online}
          onPress={() => setSheet("send")}
        />
      ) : (
        <Button {...play} />
      )}
      <ActionTiles>
        {sendable && watchable && <ActionTile {...play} />}
        <ActionTile
          icon="repeat-outline"
          label={stayLabel(playlist.stayMinutes)}
          disabled={!online}
          onPress={() => setSheet("stay")}
        />
        {watchable && <DownloadAction artworks={works} />}
      </ActionTiles>
      <OfflineReason message={t("playlists.needsInternet")} />
      <Sheet title={t("playlists.stay")} visible={sheet === "stay"} onClose={close}>
        <Text tone="secondary">{t("playlists.stayMessage")}</Text>
        <ChipGroup
          label={t("playlists.stay")}
          value={playlist.stayMinutes}
          onChange={chooseStay}
          options={STAYS.map((value) => ({ value, label: stayLabel(value) }))}
        />
      </Sheet>
      {sendable && (
        <SendToScreenSheet
          content={{ playlistId: playlist.id }}
          title={playlist.name}
          visible={sheet === "send"}
          onClose={close}
        />
      )}
    </Section>
  );
}
