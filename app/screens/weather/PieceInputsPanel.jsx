import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CONDITIONS } from "../../../core/weather.js";
import Chip from "../../components/Chip";
import DayRuler from "../../components/DayRuler";
import InputFacts, { CONDITION_ICONS } from "./InputFacts";
import styles from "./PieceInputsPanel.styles";
import PlaceOffer from "./PlaceOffer";

/** What a piece is being drawn from, and the controls that try another hour or sky. */
export default function PieceInputsPanel({ artwork, trial }) {
  const { t } = useTranslation();
  const { tried, inputs } = trial;
  const followsWeather = artwork.inputs.includes("weather");
  const type = {
    icon: "pulse-outline",
    label: t("weather.facts.type"),
    value: t("common.types.realtime"),
  };

  return (
    <View style={styles.panel}>
      <InputFacts first={type} inputs={inputs} withWeather={followsWeather} />
      <DayRuler
        label={t("weather.timeOfDay")}
        minute={trial.minute}
        live={tried.minute === null}
        onChange={trial.tryMinute}
      />
      <View style={styles.chips}>
        <Chip
          role="button"
          label={t("weather.now")}
          selected={tried.minute === null && tried.condition === null}
          onPress={trial.returnToNow}
        />
        {followsWeather && (
          <View role="radiogroup" aria-label={t("weather.tryWeather")} style={styles.conditions}>
            {CONDITIONS.map((condition) => (
              <Chip
                key={condition}
                iconOnly
                icon={CONDITION_ICONS[condition]}
                label={t(`weather.conditions.${condition}`)}
                selected={tried.condition === condition}
                onPress={() => trial.tryCondition(condition)}
                style={styles.condition}
              />
            ))}
          </View>
        )}
      </View>
      {!inputs.place && <PlaceOffer />}
    </View>
  );
}
