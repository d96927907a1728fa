import { useTranslation } from "react-i18next";
import { useServices } from "../context/ServicesContext";
import { formatsFor } from "../utils/formats";

/** Dates, times, numbers and sizes as the language and the device's region write them. */
export function useFormat() {
  const { locale } = useServices();
  const { t, i18n } = useTranslation();
  return formatsFor(i18n.language, locale, t);
}
