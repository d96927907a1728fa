import { useTranslation } from "react-i18next";
import { useFormat } from "../hooks/useFormat";
import Badge from "./Badge";

/** The time and weather that a piece is showing, for a corner of its picture. */
export default function LiveBadge({ artwork, inputs: { at, place, weather, awaited }, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = [t("weather.live"), format.time(at, place?.tz)];
  if (artwork.inputs.includes("weather")) {
    if (weather) parts.push(t(`weather.conditions.${weather.condition}`));
    else if (place && !awaited) parts.push(t("weather.unavailable"));
  }
  return (
    <Badge overPicture icon="ellipse" iconTone="accent" label={parts.join(" · ")} style={style} />
  );
}
