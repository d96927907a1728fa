import { View } from "react-native";
import { MINUTES_PER_DAY } from "../../../core/schedule.js";
import { wallClockAt } from "../../../core/scheduleZones.js";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormat } from "../../hooks/useFormat";
import { blocksOn, weekAround, weekdayOfDay } from "./dayBlocks";
import styles from "./grid.styles";
import { BlockPicture, GroupBlock, HourLabels, NowLine, placeOf, topOf } from "./gridParts";

const HOUR_HEIGHT = 20;
const LABEL_EVERY = 3;
const MORNING_HOUR = 6;

export default function WeekGrid({ timetable: { tz, entries, groupEntries }, now, onOpenDay }) {
  const format = useFormat();
  const today = wallClockAt(tz, now);
  const days = weekAround(today.day, format.weekdayOrder[0]).map((day) => ({
    day,
    own: blocksOn(day, tz, entries),
    inherited: blocksOn(day, tz, groupEntries),
  }));

  const usesTheNight = days.some(({ own, inherited }) =>
    [...own, ...inherited].some(({ from }) => from < MORNING_HOUR * 60),
  );
  const showsNight = usesTheNight || today.minute < MORNING_HOUR * 60;
  const scale = { firstHour: showsNight ? 0 : MORNING_HOUR, hourHeight: HOUR_HEIGHT };

  const renderDay = ({ day, own, inherited }) => (
    <Touchable
      key={day}
      aria-label={format.weekday(weekdayOfDay(day), "long")}
      onPress={() => onOpenDay(day)}
      style={styles.day}
    >
      <Text
        centered
        variant="caption"
        tone={day === today.day ? "accent" : "secondary"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.dayName}
      >
        {format.weekday(weekdayOfDay(day))}
      </Text>
      <View style={[styles.column, { height: topOf(MINUTES_PER_DAY, scale) }]}>
        {inherited.map((block) => (
          <GroupBlock key={block.key} block={block} scale={scale} />
        ))}
        {own.map((block) => (
          <View key={block.key} style={[styles.block, placeOf(block, scale)]}>
            <BlockPicture entry={block.entry} />
          </View>
        ))}
        {day === today.day && <NowLine minute={today.minute} scale={scale} />}
      </View>
    </Touchable>
  );

  return (
    <View style={styles.grid}>
      <HourLabels scale={scale} every={LABEL_EVERY} />
      {days.map(renderDay)}
    </View>
  );
}
