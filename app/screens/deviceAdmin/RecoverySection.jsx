import { useTranslation } from "react-i18next";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import Text from "../../components/Text";
import { useOnline } from "../../hooks/useOnline";
import { useAdminSettings } from "./useAdminSettings";

export default function RecoverySection({ admin, pass }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [{ autoRecovery }, change] = useAdminSettings(admin, pass);

  return (
    <Section title={t("deviceAdmin.recovery.title")}>
      <SwitchRow
        icon="pulse-outline"
        title={t("deviceAdmin.recovery.switch")}
        subtitle={t("deviceAdmin.recovery.hint")}
        value={autoRecovery}
        disabled={!online}
        onChange={(on) => change({ autoRecovery: on })}
      />
      {admin.faults.length === 0 ? (
        <Text variant="caption" tone="secondary">
          {t("deviceAdmin.recovery.none")}
        </Text>
      ) : null}
    </Section>
  );
}
