import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Section from "../../components/Section";
import FaultRow from "./FaultRow";

const SHOWN_AT_FIRST = 3;

export default function RecentRecoveries({ faults }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const recoveries = faults.filter((fault) => fault.endedAt);
  if (recoveries.length === 0) return null;

  return (
    <Section title={t("deviceAdmin.recovery.recent")}>
      {recoveries.slice(0, limit).map((fault) => (
        <FaultRow key={fault.at} fault={fault} />
      ))}
      {recoveries.length > limit ? (
        <Button
          variant="text"
          label={t("deviceAdmin.recovery.showAll")}
          onPress={() => setLimit(Infinity)}
        />
      ) : null}
    </Section>
  );
}
