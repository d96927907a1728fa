import { useTranslation } from "../hooks/useTranslation.js";
import "./WallLabel.css";

/** Tells whoever has just paired the screen that it worked, and what comes next. */
export default function Welcome({ name }) {
  const t = useTranslation();
  return (
    <div className="label welcome">
      <h1>{name}</h1>
      <p>{t("display.ready")}</p>
    </div>
  );
}
