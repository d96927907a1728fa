import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useResultFormat } from "../../hooks/useResultFormat";
import Text from "../Text";
import Touchable from "../Touchable";
import styles from "./MonthFigure.styles";

const NARROW_PHONE = 360;

/** One measure of a month, over the month before's. Choosing it makes the chart show it. */
export default function MonthFigure({ measure, result, previous, checked, onPress }) {
  const { t } = useTranslation();
  const format = useResultFormat();
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  const write = measure === "seconds" ? format.timeOnView : format.number;

  return (
    <Touchable haptic role="radio" aria-checked={checked} onPress={onPress} style={styles.figure}>
      <Text variant="figure" style={narrow && styles.narrow}>
        {write(result[measure])}
      </Text>
      <Text variant="chip" tone={checked ? "accent" : "text"}>
        {t(`artist.measure.${measure}`)}
      </Text>
      {previous ? (
        <Text variant="tiny" tone="secondary" style={styles.previous}>
          {t("artist.inMonth", {
            month: format.month(previous.month, { month: "short" }),
            value: write(previous[measure]),
          })}
        </Text>
      ) : null}
    </Touchable>
  );
}
