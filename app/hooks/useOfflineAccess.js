import { useTranslation } from "react-i18next";
import { offlineUntil } from "../../core/access.js";
import { accessOf, endsSoon } from "../../core/downloads.js";
import { useFormat } from "./useFormat";
import { useNow } from "./useNow";

const NO_BREAK_SPACE = "\u00a0";

/** How a download's access stands, ready to show: `{ plays, warns, icon, words }`. */
export function useOfflineAccess(download) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  switch (accessOf(download, now)) {
    case "withdrawn":
      return { warns: true, icon: "lock-closed-outline", words: t("artwork.notInAccess") };
    case "lapsed":
      return { warns: true, icon: "alert-circle-outline", words: t("artwork.reconnect") };
    default: {
      const warns = endsSoon(download, now);
      // Access that ends at midnight lasts until the day before.
      const date = format
        .dayAndMonth(offlineUntil(download) - 1, "short")
        .replaceAll(" ", NO_BREAK_SPACE);
      const icon = warns ? "time-outline" : "arrow-down-circle";
      return { plays: true, warns, icon, words: t("downloads.playsUntil", { date }) };
    }
  }
}
