import { useTranslation } from "react-i18next";
import { DAY } from "../../../core/clock.js";
import Notice from "../../components/Notice";
import { useNow } from "../../hooks/useNow";

/** How the last update ended: for a day, and a failure for as long as that version is on offer. */
export default function UpdateOutcome({ admin: { update, available, installedVersion } }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!update) return null;
  const { version, phase, reason, at } = update;
  if (now - Date.parse(at) > DAY && version !== available?.version) return null;

  if (phase === "done") {
    return <Notice icon="sparkles-outline" message={t("deviceAdmin.update.done", { version })} />;
  }
  return (
    <Notice
      tone="danger"
      message={t(`deviceAdmin.update.failed.${reason}`, { version, installed: installedVersion })}
    />
  );
}
