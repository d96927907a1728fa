import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useResultFormat } from "../../hooks/useResultFormat";
import Text from "../Text";
import Touchable from "../Touchable";
import styles from "./MonthChart.styles";

/** A bar per month, as tall as its `measure`. A screen reader hears each month's figures. */
export default function MonthChart({ months, measure, selected, onSelect }) {
  const { t } = useTranslation();
  const format = useResultFormat();
  const highest = Math.max(1, ...months.map((result) => result[measure]));

  return (
    <View role="radiogroup" aria-label={t("artist.byMonth")} style={styles.chart}>
      {months.map((result) => {
        const checked = result.month === selected;
        const height = `${(100 * result[measure]) / highest}%`;
        const initial = format.month(result.month, { month: "narrow" });
        return (
          <Touchable
            key={result.month}
            haptic
            role="radio"
            aria-checked={checked}
            aria-label={format.spokenMonth(result)}
            onPress={() => onSelect(result.month)}
            style={styles.month}
          >
            <View style={styles.track}>
              <View style={[styles.bar, checked && styles.checked, { height }]} />
            </View>
            <Text
              variant="tiny"
              tone={checked ? "accent" : "secondary"}
              centered
              maxFontSizeMultiplier={1.3}
            >
              {/* Where months are numbered, as in 12月, only the number fits. */}
              {/\d+/.exec(initial)?.[0] ?? initial}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
