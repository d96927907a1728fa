import { useTranslation } from "react-i18next";
import { totalBytes } from "./useDownloadPlan";
import { useFormat } from "./useFormat";

/** Such as "12 works · 1.4 GB". */
export function useStoredTotal(downloads) {
  const { t } = useTranslation();
  const format = useFormat();
  const works = t("common.works", { count: downloads.length });
  const bytes = totalBytes(downloads);
  return bytes > 0 ? `${works} · ${format.bytes(bytes)}` : works;
}
