import { useState } from "react";
import { View } from "react-native";
import { CalendarProvider, WeekCalendar } from "react-native-calendars";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormat } from "../../hooks/useFormat";
import { calendarTheme } from "../../theme";
import styles from "./ScheduleDay.styles";

const STRIP_HEIGHT = 70;

export const FULL_DATE = { weekday: "long", day: "numeric", month: "long", timeZone: "UTC" };

function StripDay({ date, state, onPress }) {
  const format = useFormat();
  const chosen = state === "selected";
  return (
    <Touchable
      haptic
      role="radio"
      aria-checked={chosen}
      aria-label={format.dated(date.dateString, FULL_DATE)}
      onPress={() => onPress(date)}
      style={[styles.stripDay, chosen && styles.chosenDay]}
    >
      <Text variant="tiny" tone={chosen ? "accent" : "secondary"} maxFontSizeMultiplier={1.3}>
        {format.dated(date.dateString, { weekday: "short", timeZone: "UTC" })}
      </Text>
      <Text variant="label" tone={chosen ? "accent" : "text"} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Text>
    </Touchable>
  );
}

/** A week of dates that swipes to other weeks. Dates are "YYYY-MM-DD". */
export default function WeekStrip({ date, onChange }) {
  const format = useFormat();
  const [width, setWidth] = useState(0);

  return (
    <View
      style={{ height: STRIP_HEIGHT }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {/* The calendar reads its width only once. */}
      <CalendarProvider key={width} date={date} onDateChanged={onChange}>
        <WeekCalendar
          hideDayNames
          allowShadow={false}
          firstDay={format.weekdayOrder[0]}
          calendarWidth={width}
          calendarHeight={STRIP_HEIGHT}
          dayComponent={StripDay}
          theme={calendarTheme}
          style={styles.week}
        />
      </CalendarProvider>
    </View>
  );
}
