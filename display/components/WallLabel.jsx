import { useTranslation } from "../hooks/useTranslation.js";
import "./WallLabel.css";

/** Shows for a few seconds from when it is mounted. */
export default function WallLabel({ artwork, hasWeather }) {
  const t = useTranslation();
  const lacksWeather = artwork.inputs.includes("weather") && !hasWeather;
  return (
    <div className="label">
      <h1 lang={artwork.sourceLang} dir="auto">
        {artwork.title}
      </h1>
      <p>
        <span>{artwork.artistName}</span>
        {artwork.type === "realtime" && <span>{t("display.realtime")}</span>}
        {lacksWeather && <span>{t("display.weatherUnavailable")}</span>}
      </p>
    </div>
  );
}
