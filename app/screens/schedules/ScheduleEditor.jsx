import { useState } from "react";
import { useTranslation } from "react-i18next";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScheduleForm from "./ScheduleForm";
import { useTimetable } from "./useTimetable";

const WORKDAYS = [1, 2, 3, 4, 5];

function firstDraft({ targetType, targetId, id, weekday, ...slot }, timetable) {
  const [onlyPlaylist] = timetable.playlists.length === 1 ? timetable.playlists : [];
  const {
    playlistId = onlyPlaylist?.id ?? "",
    weekdays = weekday === undefined ? WORKDAYS : [Number(weekday)],
    start = slot.start ?? "09:00",
    end = slot.end ?? "17:00",
    tz = timetable.tz,
  } = timetable.entries.find((entry) => entry.id === id) ?? {};
  return { targetType, targetId, playlistId, weekdays, start, end, tz };
}

function Editor({ params, timetable, onDuplicate }) {
  // Kept, because Undo needs the entry after it has left the timetable.
  const [initial] = useState(() => firstDraft(params, timetable));
  return (
    <ScheduleForm
      id={params.id}
      initial={initial}
      timetable={timetable}
      onDuplicate={onDuplicate}
    />
  );
}

export default function ScheduleEditor({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useTimetable(params);
  // The form keeps what it holds, and without its id saves that as a new entry.
  const duplicate = () => navigation.setParams({ id: undefined });

  return (
    <Screen title={params.id ? t("schedules.edit") : t("schedules.new")}>
      <QueryView query={query}>
        {(timetable) => <Editor params={params} timetable={timetable} onDuplicate={duplicate} />}
      </QueryView>
    </Screen>
  );
}
