import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { programmeAt } from "../../../core/programme.js";
import ProgressBar from "../../components/ProgressBar";
import StatusDot from "../../components/StatusDot";
import Text from "../../components/Text";
import Transport from "../../components/Transport";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormat } from "../../hooks/useFormat";
import { useInSight } from "../../hooks/useInSight";
import { useNow } from "../../hooks/useNow";
import styles from "./NowShowing.styles";
import { order } from "./orders";
import { dotted, isOnline, statusLine, statusTone } from "./playerStatus";
import WallMirror from "./WallMirror";

const PROGRESS_STEP_MS = 250;

// The timeline knows of a pause before the wall has reported it.
function shownStatus(player, programme) {
  if (player.status === "offline" || player.status === "error") return player.status;
  if (!programme.artwork) return "online";
  return programme.paused ? "paused" : "playing";
}

/** The mirror of a wall with its title, status, progress and transport. */
export default function NowShowing({ player, remote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useInSight() ? PROGRESS_STEP_MS : null);
  const { state } = remote;
  const unreachableSince = isOnline(player) ? null : Date.parse(player.lastSeen);
  const programme = programmeAt(state, now, { unreachableSince });
  const { artwork, playlistId, index, count } = programme;
  const status = t(`screens.status.${shownStatus(player, programme)}`);
  useAnnouncement(status);

  function line() {
    if (!isOnline(player)) return statusLine(player, { t, format, now });
    if (remote.sendingContent) return t("screens.sending");
    if (!playlistId) return status;
    const playlist = state.playlists[playlistId].name;
    return dotted(status, t("screens.position", { position: index + 1, total: count, playlist }));
  }

  return (
    <View style={styles.stack}>
      <WallMirror state={state} programme={programme} live={remote.ready} />
      <View>
        <Text variant={artwork ? "workTitle" : "heading"} centered numberOfLines={2}>
          {artwork?.title ?? t("screens.nothingShowing")}
        </Text>
        <View style={styles.status}>
          <StatusDot tone={statusTone(player)} />
          <Text variant="caption" tone="secondary" tabular style={styles.statusText}>
            {line()}
          </Text>
        </View>
      </View>
      {artwork && (
        <>
          <ProgressBar
            label={t("screens.progress")}
            value={programme.positionMs / programme.stayMs}
          />
          <Transport
            paused={programme.paused}
            disabled={!remote.ready}
            canSkip={count > 1}
            onCommand={(kind) => remote.send(order(kind))}
          />
        </>
      )}
    </View>
  );
}
