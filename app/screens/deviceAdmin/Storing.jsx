import { useIsMutating } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { MAX_STORED_PLAYLISTS } from "../../../core/players.js";
import { playerKey } from "../../api/players";
import Button from "../../components/Button";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import { useOnline } from "../../hooks/useOnline";
import { showToast } from "../../utils/showToast";
import { usePlayerSetting } from "../screens/usePlayerSetting";
import styles from "./Storing.styles";

/** The offer to store a playlist on the player, and once it has been asked for, the progress. */
export default function Storing({ playlist, player }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [storePlaylistIds, setStorePlaylistIds] = usePlayerSetting(player, "storePlaylistIds");
  // Each request replaces the whole list, so the next one must wait for this one's response.
  const isSaving = useIsMutating({ mutationKey: playerKey(player.id) }) > 0;
  const { state, storage } = player;

  function store() {
    if (storePlaylistIds.length >= MAX_STORED_PLAYLISTS) {
      showToast(t("deviceAdmin.exhibition.storeLimit"), { failed: true });
    } else {
      setStorePlaylistIds([...storePlaylistIds, playlist.id]);
    }
  }

  // A player stores every playlist that its state names, for whatever reason.
  const wanted = state.playlists[playlist.id];
  if (!wanted && !storePlaylistIds.includes(playlist.id)) {
    return (
      <Button
        small
        variant="accent"
        icon="arrow-down-circle-outline"
        label={t("deviceAdmin.exhibition.store")}
        disabled={!online || isSaving}
        style={styles.offer}
        onPress={store}
      />
    );
  }

  function status() {
    if (storage?.full) return t("deviceAdmin.exhibition.full");
    if (player.status === "offline") return t("deviceAdmin.exhibition.storesLater");
    return t("deviceAdmin.exhibition.storing");
  }

  const underWay = wanted?.artworkIds.includes(storage?.current?.artworkId)
    ? storage.current.share
    : 0;
  return (
    <>
      <ProgressBar
        value={(playlist.storedCount + underWay) / playlist.itemCount}
        label={status()}
        style={styles.bar}
      />
      <Text variant="caption" tone="accent">
        {status()}
      </Text>
    </>
  );
}
