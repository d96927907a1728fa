import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { removePin } from "../../api/deviceAdmin";
import ConfirmSheet from "../../components/ConfirmSheet";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useServices } from "../../context/ServicesContext";
import { useOnline } from "../../hooks/useOnline";
import { showToast } from "../../utils/showToast";
import { useAdminRecord } from "./useAdminRecord";

export default function PinSection({ admin, pass, onChoosePin }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const online = useOnline();
  const record = useAdminRecord(admin.playerId);
  const [confirming, setConfirming] = useState(false);

  const removal = useMutation({
    mutationFn: () => pass.present((headers) => removePin(api, admin.playerId, headers)),
    onSuccess() {
      record.amend({ pinSet: false });
      setConfirming(false);
      showToast(t("deviceAdmin.pin.removed"));
    },
  });

  return (
    <Section title={t("deviceAdmin.pin.title")}>
      <Row
        icon="keypad-outline"
        title={admin.pinSet ? t("deviceAdmin.pin.change") : t("deviceAdmin.pin.set")}
        subtitle={t("deviceAdmin.pin.hint")}
        disabled={!online}
        onPress={onChoosePin}
      />
      {admin.pinSet ? (
        <Row
          danger
          icon="lock-open-outline"
          title={t("deviceAdmin.pin.remove")}
          trailing={null}
          disabled={!online}
          onPress={() => setConfirming(true)}
        />
      ) : null}
      <ConfirmSheet
        visible={confirming}
        title={t("deviceAdmin.pin.remove")}
        message={t("deviceAdmin.pin.removeWarning")}
        confirmLabel={t("common.remove")}
        busy={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
        onClose={() => setConfirming(false)}
      />
    </Section>
  );
}
