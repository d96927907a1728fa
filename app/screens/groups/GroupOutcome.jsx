import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import { useAnnouncement } from "../../hooks/useAnnouncement";

const NAMED = 5;

/** Says which screens missed a group's command, and why. */
export default function GroupOutcome({ outcome, retry, retrying }) {
  const { t } = useTranslation();

  function whyMissed({ playerName: name, error }) {
    return error === "player_offline"
      ? t("groups.outcome.offline", { name })
      : t("groups.outcome.silent", { name });
  }

  function describe({ total, missed }) {
    const lines = [
      t("groups.outcome.reached", { reached: total - missed.length, count: total }),
      ...missed.slice(0, NAMED).map(whyMissed),
    ];
    if (missed.length > NAMED)
      lines.push(t("groups.outcome.more", { more: missed.length - NAMED }));
    return lines.join("\n");
  }

  const message = outcome && describe(outcome);
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Notice
      message={message}
      action={
        <Button small variant="text" label={t("common.retry")} busy={retrying} onPress={retry} />
      }
    />
  );
}
