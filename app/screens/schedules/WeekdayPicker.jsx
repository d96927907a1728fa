import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ChipGroup from "../../components/ChipGroup";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormat } from "../../hooks/useFormat";
import styles from "./ScheduleEditor.styles";

const PRESETS = { everyDay: [0, 1, 2, 3, 4, 5, 6], workdays: [1, 2, 3, 4, 5], weekend: [0, 6] };

export default function WeekdayPicker({ value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const presets = Object.keys(PRESETS);

  function renderDay(day) {
    const chosen = value.includes(day);
    return (
      <Touchable
        haptic
        key={day}
        role="checkbox"
        aria-checked={chosen}
        aria-label={format.weekday(day, "long")}
        onPress={() =>
          onChange(chosen ? value.filter((other) => other !== day) : [...value, day].sort())
        }
        style={styles.weekdayTarget}
      >
        <View style={[styles.weekday, chosen && styles.chosen]}>
          <Text
            variant="caption"
            tone={chosen ? "accent" : "text"}
            centered
            maxFontSizeMultiplier={1.2}
          >
            {format.weekday(day)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Section title={t("schedules.days")}>
      <View style={styles.weekdays}>{format.weekdayOrder.map(renderDay)}</View>
      <ChipGroup
        label={t("schedules.days")}
        options={presets.map((preset) => ({
          value: preset,
          label: t(`schedules.presets.${preset}`),
        }))}
        value={presets.find((preset) => PRESETS[preset].join() === value.join())}
        onChange={(preset) => onChange(PRESETS[preset])}
      />
      {value.length === 0 && <Notice tone="danger" message={t("schedules.needsDay")} />}
    </Section>
  );
}
