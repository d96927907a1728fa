import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { scheduleWords } from "./scheduleWords";

export function useScheduleWords() {
  const { t } = useTranslation();
  return scheduleWords(t, useFormat());
}
