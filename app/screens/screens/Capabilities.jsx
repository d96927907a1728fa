import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import FactGrid from "../../components/FactGrid";
import Section from "../../components/Section";
import DeviceAdminRow from "../deviceAdmin/DeviceAdminRow";
import MembershipRow from "../groups/MembershipRow";
import SchedulesRow from "../schedules/SchedulesRow";
import OfflineReadiness from "./OfflineReadiness";
import { can } from "./playerStatus";

/** What this model of player can do. What it does not report is simply not there. */
export default function Capabilities({ player }) {
  const { t } = useTranslation();
  const facts = [
    { icon: "tv-outline", label: t("screens.model"), value: player.model },
    { icon: "hardware-chip-outline", label: t("screens.version"), value: player.osVersion },
  ];

  return (
    <Section title={t("screens.capabilities")}>
      {can(player, "schedules") && (
        <SchedulesRow
          targetType="player"
          targetId={player.id}
          count={player.state.schedules.length}
        />
      )}
      {can(player, "groups") && <MembershipRow player={player} />}
      <DeviceAdminRow player={player} />
      {can(player, "offline") && <OfflineReadiness player={player} />}
      <Card>
        <FactGrid facts={facts} />
      </Card>
    </Section>
  );
}
