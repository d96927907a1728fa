import { useTranslation } from "react-i18next";
import { resultFormats } from "../../core/resultFormats.js";
import { useFormat } from "./useFormat";

/** The app's formats, with money, shares and time on view as statements write them. */
export function useResultFormat() {
  const { t } = useTranslation();
  const { tag, date } = useFormat();
  return { date, ...resultFormats(tag, t) };
}
