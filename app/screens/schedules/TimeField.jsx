import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MINUTES_PER_DAY, minutesOf, timeOf } from "../../../core/schedule.js";
import { readTime } from "../../../core/scheduleInput.js";
import Notice from "../../components/Notice";
import TextField from "../../components/TextField";
import { colors } from "../../theme";
import styles from "./ScheduleEditor.styles";
import { useScheduleWords } from "./useScheduleWords";

const STEP_MINUTES = 15;

/** A time to type or slide. `value` is "HH:mm", or what was typed while that is no time. */
export default function TimeField({ label, value, onChange, isEnd, submitted }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const [typed, setTyped] = useState(null);
  const readable = readTime(value) === value;
  const written = readable ? words.time(value) : value;
  const minutes = readable ? minutesOf(value) : 0;

  function type(text) {
    const time = readTime(text);
    const midnight = isEnd ? "24:00" : "00:00";
    setTyped(text);
    onChange(time === "00:00" || time === "24:00" ? midnight : (time ?? text));
  }

  function slide(to) {
    setTyped(null);
    onChange(timeOf(Math.round(to)));
  }

  return (
    <>
      <View style={styles.time}>
        <TextField
          selectTextOnFocus
          label={label}
          value={typed ?? written}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          maxLength={16}
          style={styles.timeField}
        />
        <Slider
          tapToSeek
          // The native slider does not translate aria-* props.
          accessibilityLabel={label}
          accessibilityValue={{ text: written }}
          aria-valuenow={minutes}
          aria-valuetext={written}
          minimumValue={isEnd ? STEP_MINUTES : 0}
          maximumValue={isEnd ? MINUTES_PER_DAY : MINUTES_PER_DAY - STEP_MINUTES}
          step={STEP_MINUTES}
          value={minutes}
          onValueChange={slide}
          minimumTrackTintColor={isEnd ? colors.accent : colors.outline}
          maximumTrackTintColor={isEnd ? colors.outline : colors.accent}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
      {!readable && (typed === null || submitted) && (
        <Notice tone="danger" message={t("schedules.timeRule", { example: words.time("21:30") })} />
      )}
    </>
  );
}
