import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { wallClockAt } from "../../../core/scheduleZones.js";
import IconButton from "../../components/IconButton";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useScrollProps } from "../../hooks/useScrollProps";
import { useMinute } from "../screens/useMinute";
import { blocksOn, dateOfDay, dayOfDate, weekdayOfDay } from "./dayBlocks";
import DayGrid, { DAY_SCALE } from "./DayGrid";
import { ZoneLine, topOf } from "./gridParts";
import styles from "./ScheduleDay.styles";
import { useTimetable } from "./useTimetable";
import WeekStrip, { FULL_DATE } from "./WeekStrip";

const MORNING = 8 * 60;

function Day({ timetable: { tz, entries, groupEntries }, day, today, onChangeDate, ...grid }) {
  const format = useFormat();
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const hours = useRef(null);
  const scrolled = useRef(false);
  const own = blocksOn(day, tz, entries);

  function openOnFirstEntry() {
    if (scrolled.current) return;
    scrolled.current = true;
    hours.current.scrollTo({
      y: topOf(own[0]?.from ?? MORNING, DAY_SCALE) - DAY_SCALE.hourHeight,
      animated: false,
    });
  }

  return (
    <>
      <WeekStrip date={dateOfDay(day)} onChange={onChangeDate} />
      <View style={styles.above}>
        <ZoneLine tz={tz}>{format.dated(dateOfDay(day), FULL_DATE)}</ZoneLine>
      </View>
      <ScrollView
        ref={hours}
        onContentSizeChange={openOnFirstEntry}
        contentContainerStyle={[contentContainerStyle, styles.hours]}
        {...scrollProps}
      >
        <DayGrid
          own={own}
          inherited={blocksOn(day, tz, groupEntries)}
          nowMinute={day === today.day ? today.minute : null}
          {...grid}
        />
      </ScrollView>
    </>
  );
}

export default function ScheduleDay({ navigation, route }) {
  const { t } = useTranslation();
  const { date, ...target } = route.params;
  const query = useTimetable(target);
  const today = wallClockAt(query.data?.tz ?? "UTC", useMinute());
  const day = Math.floor(dayOfDate(date)) || today.day;

  const openEditor = (params) => navigation.navigate("ScheduleEditor", { ...target, ...params });
  const add = (times) => openEditor({ weekday: weekdayOfDay(day), ...times });

  return (
    <Screen
      scroll={false}
      title={query.data?.name}
      action={<IconButton icon="add" label={t("schedules.add")} onPress={() => add()} />}
    >
      <QueryView query={query}>
        {(timetable) => (
          <Day
            timetable={timetable}
            day={day}
            today={today}
            onChangeDate={(chosen) => navigation.setParams({ date: chosen })}
            onAdd={add}
            onEdit={({ id }) => openEditor({ id })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
