import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { programmeAt } from "../../../core/programme.js";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import Transport from "../../components/Transport";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useDebounced } from "../../hooks/useDebounced";
import { useFormat } from "../../hooks/useFormat";
import { useInSight } from "../../hooks/useInSight";
import { useNow } from "../../hooks/useNow";
import { order } from "./orders";
import { dotted, getStatusLine, isOnline, statusTone } from "./playerStatus";
import styles from "./ScreenDetail.styles";
import StatusLine from "./StatusLine";
import WallMirror from "./WallMirror";

const PROGRESS_STEP_MS = 250;
// Longer than a wall needs to load a work and report it.
const REPORT_DELAY_MS = 5000;

// The timeline knows of a pause before the wall has reported it.
function shownStatus(player, programme) {
  if (player.status === "offline" || player.status === "error") return player.status;
  if (!programme.artwork) return "online";
  return programme.paused ? "paused" : "playing";
}

/** The mirror of a wall with its title, status, progress and transport. `named` says which wall. */
export default function NowShowing({ player, remote, named }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useInSight() ? PROGRESS_STEP_MS : null);
  const { state } = remote;
  // What an offline wall shows is unknown, so its mirror stays where it was last seen.
  const programme = programmeAt(state, isOnline(player) ? now : Date.parse(player.lastSeen));
  const { artwork, playlistId, index, count } = programme;
  const expectedStatus = shownStatus(player, programme);
  const isReportedPlaying = player.status === "playing" && player.nowPlaying === artwork?.id;
  const isUnconfirmed = expectedStatus === "playing" && !isReportedPlaying;
  const isNotPlaying = useDebounced(isUnconfirmed, REPORT_DELAY_MS, false) && isUnconfirmed;
  const status = t(`screens.status.${isNotPlaying ? "online" : expectedStatus}`);
  useAnnouncement(status);

  function line() {
    if (!isOnline(player)) return getStatusLine(player, { t, format, now }).text;
    if (remote.sendingContent) return t("screens.sending");
    if (!playlistId || isNotPlaying) return status;
    const playlist = state.playlists[playlistId].name;
    return dotted(status, t("screens.position", { position: index + 1, total: count, playlist }));
  }

  return (
    <View style={styles.nowShowing}>
      <WallMirror state={state} programme={programme} live={remote.ready} />
      <View>
        {/* One line, so that the transport stays under the thumb from work to work. */}
        <Text
          variant={artwork ? "workTitle" : "heading"}
          centered
          numberOfLines={1}
          style={artwork && styles.workTitle}
        >
          {artwork?.title ?? t("screens.nothingShowing")}
        </Text>
        <StatusLine
          centered
          tone={statusTone(player)}
          text={dotted(named && player.name, line())}
        />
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
