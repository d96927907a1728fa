import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton";
import QueryView from "../../components/QueryView";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Skeleton from "../../components/Skeleton";
import { refreshScreens } from "../../services/screenCache";
import { useMinute } from "../screens/useMinute";
import { dateOfDay } from "./dayBlocks";
import EntryRow from "./EntryRow";
import { ZoneLine } from "./gridParts";
import { useScheduleWords } from "./useScheduleWords";
import { useTimetable } from "./useTimetable";
import WeekGrid from "./WeekGrid";

function Week({ timetable, onOpenDay, onAdd, onEdit }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const now = useMinute();
  const { tz, entries, groupEntries, groupName } = timetable;
  const playable = [...entries, ...groupEntries].filter(({ playlist }) => playlist?.playableCount);
  const onNow = words.onNow(playable, now);

  const renderEntry = (entry) => (
    <EntryRow key={entry.id} entry={entry} tz={tz} onPress={() => onEdit(entry)} />
  );

  return (
    <>
      {entries.length === 0 && groupEntries.length === 0 && (
        <Row
          icon="add-circle-outline"
          title={t("schedules.empty.title")}
          subtitle={t("schedules.empty.message")}
          onPress={onAdd}
        />
      )}
      <ZoneLine tz={tz}>{onNow && t("schedules.now", { what: onNow })}</ZoneLine>
      <WeekGrid timetable={timetable} now={now} onOpenDay={onOpenDay} />
      {entries.length > 0 && <Section>{entries.map(renderEntry)}</Section>}
      {groupEntries.length > 0 && (
        <Section title={t("schedules.fromGroup", { name: groupName })}>
          {groupEntries.map(renderEntry)}
        </Section>
      )}
    </>
  );
}

export default function ScheduleWeek({ navigation, route }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const target = route.params;
  const query = useTimetable(target);

  const add = () => navigation.navigate("ScheduleEditor", target);
  const openDay = (day) => navigation.navigate("ScheduleDay", { ...target, date: dateOfDay(day) });
  const edit = ({ id, targetType, targetId }) =>
    navigation.navigate("ScheduleEditor", { targetType, targetId, id });

  return (
    <Screen
      title={query.data?.name}
      action={<IconButton icon="add" label={t("schedules.add")} onPress={add} />}
      onRefresh={() => refreshScreens(client)}
    >
      <QueryView query={query} skeleton={<Skeleton picture />}>
        {(timetable) => (
          <Week timetable={timetable} onOpenDay={openDay} onAdd={add} onEdit={edit} />
        )}
      </QueryView>
    </Screen>
  );
}
