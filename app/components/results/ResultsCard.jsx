import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useResultFormat } from "../../hooks/useResultFormat";
import Card from "../Card";
import IconButton from "../IconButton";
import Text from "../Text";
import MonthChart from "./MonthChart";
import MonthFigure from "./MonthFigure";
import PlaceSplit from "./PlaceSplit";
import styles from "./ResultsCard.styles";

const MEASURES = ["plays", "screens", "seconds"];

/** One month against the month before, over a chart of the last twelve. `months` end with this one. */
export default function ResultsCard({ months, withPlaces }) {
  const { t } = useTranslation();
  const format = useResultFormat();
  const [measure, setMeasure] = useState("plays");
  const [chosen, choose] = useState(null);

  const year = months.slice(-12);
  const result = year.find(({ month }) => month === chosen) ?? year.at(-1);
  const previous = months[months.indexOf(result) - 1];
  const next = months[months.indexOf(result) + 1];
  const name = format.month(result.month);

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="chip"
          tone="secondary"
          style={styles.name}
        >
          {next ? name : t("artist.soFar", { month: name })}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t("artist.previousMonth")}
          disabled={result === year[0]}
          onPress={() => choose(previous?.month)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("artist.nextMonth")}
          disabled={!next}
          onPress={() => choose(next?.month)}
        />
      </View>
      <View role="radiogroup" aria-label={name} style={styles.figures}>
        {MEASURES.map((each) => (
          <MonthFigure
            key={each}
            measure={each}
            result={result}
            previous={previous}
            checked={each === measure}
            onPress={() => setMeasure(each)}
          />
        ))}
      </View>
      <MonthChart months={year} measure={measure} selected={result.month} onSelect={choose} />
      {withPlaces ? <PlaceSplit result={result} /> : null}
    </Card>
  );
}
