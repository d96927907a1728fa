import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isUpdating, openFault } from "../../../core/boxReport.js";
import Notice from "../../components/Notice";
import Sheet from "../../components/Sheet";
import Text from "../../components/Text";
import { useOnline } from "../../hooks/useOnline";
import ExhibitionSection from "./ExhibitionSection";
import FaultRow from "./FaultRow";
import NewPinForm from "./NewPinForm";
import PinSection from "./PinSection";
import PinUnlock from "./PinUnlock";
import RecentRecoveries from "./RecentRecoveries";
import RecoverySection from "./RecoverySection";
import UpdateSection from "./UpdateSection";
import { useAdminPass } from "./useAdminPass";

function Trouble({ admin, player }) {
  const { t } = useTranslation();
  const online = useOnline();
  const fault = openFault(admin.faults);

  if (!online) return <Notice tone="secondary" message={t("deviceAdmin.needsInternet")} />;
  if (fault) return <FaultRow fault={fault} autoRecovery={admin.autoRecovery} />;
  if (player.status !== "offline" || isUpdating(admin.update)) return null;
  return <Notice message={t("deviceAdmin.screenOffline", { name: player.name })} />;
}

export default function AdminPanel({ admin, player }) {
  const { t } = useTranslation();
  const pass = useAdminPass(player.id);
  const [pinSheet, setPinSheet] = useState(null);
  const choosePin = () => setPinSheet({});
  const choosePinAfterReset = () => setPinSheet({ note: t("deviceAdmin.pin.removed") });
  const closePinSheet = () => setPinSheet(null);

  if (admin.pinSet && !pass.isHeld) {
    return (
      <PinUnlock
        admin={admin}
        name={player.name}
        onUnlocked={pass.grant}
        onReset={choosePinAfterReset}
      />
    );
  }
  return (
    <>
      <Text variant="chip" tone="secondary" centered>
        {[player.name, player.model].join(" · ")}
      </Text>
      <Trouble admin={admin} player={player} />
      <UpdateSection admin={admin} player={player} pass={pass} />
      {player.capabilities.includes("offline") ? (
        <ExhibitionSection admin={admin} player={player} pass={pass} />
      ) : null}
      <RecoverySection admin={admin} pass={pass} />
      <RecentRecoveries faults={admin.faults} />
      <PinSection admin={admin} pass={pass} onChoosePin={choosePin} />
      <Sheet visible={pinSheet !== null} title={t("deviceAdmin.pin.new")} onClose={closePinSheet}>
        <NewPinForm admin={admin} pass={pass} note={pinSheet?.note} onSaved={closePinSheet} />
      </Sheet>
    </>
  );
}
