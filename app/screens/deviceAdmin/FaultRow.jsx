import { useTranslation } from "react-i18next";
import Icon from "../../components/Icon";
import Row from "../../components/Row";
import Text from "../../components/Text";
import { useFormat } from "../../hooks/useFormat";

const WHEN = { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" };

export default function FaultRow({ fault: { kind, at, endedAt, restarts }, autoRecovery }) {
  const { t } = useTranslation();
  const format = useFormat();

  function outcome() {
    if (!endedAt) {
      return autoRecovery ? t("deviceAdmin.recovery.restarting") : t("deviceAdmin.recovery.left");
    }
    const duration = format.span(at, endedAt);
    return restarts > 0
      ? t("deviceAdmin.recovery.restarted", { duration })
      : t("deviceAdmin.recovery.cameBack", { duration });
  }

  return (
    <Row
      danger={!endedAt}
      icon={endedAt ? undefined : "warning-outline"}
      leading={<Icon name="checkmark-circle-outline" size={22} tone="online" />}
      title={t(`deviceAdmin.recovery.faults.${kind}`)}
      subtitle={outcome()}
    >
      <Text variant="caption" tone="secondary" tabular>
        {format.dated(at, WHEN)}
      </Text>
    </Row>
  );
}
