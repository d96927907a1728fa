import { useTranslation } from "react-i18next";
import { canResumeSchedule, cueAt, nextScheduleChange } from "../../../core/programme.js";
import { offsetAt } from "../../../core/scheduleZones.js";
import Button from "../../components/Button";
import Row from "../../components/Row";
import { phoneZone } from "../schedules/scheduleWords";
import { useScheduleWords } from "../schedules/useScheduleWords";
import { order } from "./orders";
import { dotted } from "./playerStatus";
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
  const tz = player.tz ?? state.schedules[0].tz;
  const elsewhere = offsetAt(tz, now) !== offsetAt(phoneZone(), now);

  function whatComesNext({ at, entry }) {
    const time = words.moment(at, tz, now);
    if (!entry) return t("screens.next.scheduleEnds", { time });
    return t("screens.next.playlist", { playlist: state.playlists[entry.playlistId].name, time });
  }

  return (
    <Row
      icon={ICONS[reason]}
      title={t(`screens.why.${reason}`, { group: player.groupName })}
      subtitle={change && dotted(whatComesNext(change), elsewhere && words.zone(tz))}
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
