import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { outcomeLines } from "./groupStatus";

export default function GroupOutcome({ outcome, retry, retrying }) {
  const { t } = useTranslation();
  const message = outcome && outcomeLines(outcome, t);
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Notice
      message={message}
      action={
        <Button
          small
          variant="text"
          label={t("common.retry")}
          busy={retrying}
          onPress={() => retry(outcome)}
        />
      }
    />
  );
}
