import { useTranslation } from "react-i18next";
import { canResumeSchedule, cueAt, nextScheduleChange } from "../../../core/programme.js";
import Button from "../../components/Button";
import Row from "../../components/Row";
import { useScheduleWords } from "../schedules/useScheduleWords";
import { order } from "./orders";
import styles from "./ScreenDetail.styles";
import { useMinute } from "./useMinute";

const ICONS = {
  hand: "hand-left-outline",
  lastSent: "hand-left-outline",
  schedule: "calendar-outline",
  groupSchedule: "calendar-outline",
  holding: "time-outline",
};

/** On a screen with schedules: which rule chose what it shows, and what comes next. */
export default function WhyThisPlays({ player, remote }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const now = useMinute();
  const { state } = remote;
  if (state.schedules.length === 0) return null;

  const reason = cueAt(state, now)?.reason ?? "holding";
  const change = nextScheduleChange(state, now);

  function whatComesNext() {
    if (!change) return null;
    const time = words.moment(change.at, player.tz ?? state.schedules[0].tz, now);
    if (!change.entry) return t("screens.next.scheduleEnds", { time });
    return t("screens.next.playlist", {
      playlist: state.playlists[change.entry.playlistId].name,
      time,
    });
  }

  return (
    <Row
      icon={ICONS[reason]}
      title={t(`screens.why.${reason}`, { group: player.groupName })}
      subtitle={whatComesNext()}
    >
      {canResumeSchedule(state, now) && (
        <Button
          small
          variant="accent"
          label={t("screens.resumeSchedule")}
          disabled={!remote.ready}
          onPress={() => remote.send(order("setContent", { resumeSchedule: true }))}
          style={styles.buttonInRow}
        />
      )}
    </Row>
  );
}
