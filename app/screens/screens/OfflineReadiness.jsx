import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_STORED_PLAYLISTS } from "../../../core/players.js";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import ProgressBar from "../../components/ProgressBar";
import Row from "../../components/Row";
import Text from "../../components/Text";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../hooks/useOnline";
import PlaylistPickerSheet from "../playlists/PlaylistPickerSheet";
import styles from "./ScreenDetail.styles";
import { useMinute } from "./useMinute";
import { usePlayerSetting } from "./usePlayerSetting";

function getStorageProgress({ state, storage }) {
  const storedIds = new Set(storage?.artworkIds);
  const requiredIds = Object.keys(state.artworks);
  const stored = requiredIds.filter((id) => storedIds.has(id)).length;
  const share = (stored + (storage?.current?.share ?? 0)) / requiredIds.length;
  return { stored, count: requiredIds.length, share };
}

function StoredPlaylistsSheet({ player, ...sheet }) {
  const { t } = useTranslation();
  const [ids, setIds] = usePlayerSetting(player, "storePlaylistIds");
  const toggle = ({ id }) =>
    setIds(ids.includes(id) ? ids.filter((kept) => kept !== id) : [...ids, id]);

  function asCheckbox({ id }) {
    const kept = ids.includes(id);
    return {
      role: "checkbox",
      "aria-checked": kept,
      disabled: !kept && ids.length >= MAX_STORED_PLAYLISTS,
      trailing: (
        <Icon
          name={kept ? "checkmark-circle" : "arrow-down-circle-outline"}
          size={24}
          tone={kept ? "accent" : "secondary"}
        />
      ),
    };
  }

  return (
    <PlaylistPickerSheet
      title={t("screens.storage.store")}
      rowProps={asCheckbox}
      onPick={toggle}
      {...sheet}
    />
  );
}

/** How much of its art a wall holds, and how long it would play without the internet. */
export default function OfflineReadiness({ player }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const now = useMinute();
  const [choosing, setChoosing] = useState(false);
  const { stored, count, share } = getStorageProgress(player);
  const title =
    count > 0 ? t("screens.storage.stored", { stored, count }) : t("screens.storage.none");

  function outlook() {
    if (stored === 0 || !player.offlineUntil) return t("screens.storage.hint");
    if (Date.parse(player.offlineUntil) <= now) return t("screens.storage.lapsed");
    return t("screens.storage.until", { date: format.dayAndMonth(player.offlineUntil) });
  }

  return (
    <Row icon="arrow-down-circle-outline" title={title} subtitle={outlook()}>
      {stored < count && <ProgressBar label={title} value={share} style={styles.progressInRow} />}
      {stored < count && player.storage?.full && (
        <Text variant="caption" tone="danger">
          {t("screens.storage.full")}
        </Text>
      )}
      <Button
        small
        variant="outline"
        label={t("screens.storage.store")}
        disabled={!online}
        onPress={() => setChoosing(true)}
        style={styles.buttonInRow}
      />
      <StoredPlaylistsSheet player={player} visible={choosing} onClose={() => setChoosing(false)} />
    </Row>
  );
}
