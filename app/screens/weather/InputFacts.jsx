import { useTranslation } from "react-i18next";
import Badge from "../../components/Badge";
import FactGrid from "../../components/FactGrid";
import { useServices } from "../../context/ServicesContext";
import { useFormat } from "../../hooks/useFormat";
import styles from "./InputFacts.styles";

const MPH_PER_METRE_A_SECOND = 2.237;

export const CONDITION_ICONS = {
  clear: "sunny-outline",
  cloud: "cloud-outline",
  rain: "rainy-outline",
  snow: "snow-outline",
  fog: "reorder-three-outline",
  storm: "thunderstorm-outline",
};

/** The time and weather in `inputs`, after a `first` fact of the caller's. */
export default function InputFacts({
  first,
  inputs: { at, place, weather, awaited },
  withWeather,
}) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const format = useFormat();
  const condition = weather?.condition ?? "clear";

  function describeSky() {
    const sky = t(`weather.conditions.${condition}`);
    if (weather)
      return t("weather.summary", { sky, temperature: format.temperature(weather.tempC) });
    if (awaited) return t("common.loading");
    return place ? sky : t("weather.timeOnly");
  }

  function describeWind({ windMs }) {
    const speed = (value) => ({ speed: format.number(Math.round(value)) });
    if (locale.fahrenheit) return t("weather.milesPerHour", speed(windMs * MPH_PER_METRE_A_SECOND));
    return t("weather.metresPerSecond", speed(windMs));
  }

  const facts = [
    first,
    { icon: "time-outline", label: t("weather.facts.time"), value: format.time(at, place?.tz) },
    withWeather && {
      icon: CONDITION_ICONS[condition],
      label: t("weather.facts.weather"),
      value: describeSky(),
    },
    withWeather &&
      weather && {
        icon: "speedometer-outline",
        label: t("weather.facts.wind"),
        value: describeWind(weather),
      },
  ];

  return (
    <>
      <FactGrid facts={facts.filter(Boolean)} />
      {withWeather && !weather && !awaited && (
        <Badge icon="cloud-offline-outline" label={t("weather.unavailable")} style={styles.tag} />
      )}
    </>
  );
}
