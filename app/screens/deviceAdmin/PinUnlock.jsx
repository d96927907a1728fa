import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { unlockAdmin } from "../../api/deviceAdmin";
import Button from "../../components/Button";
import { useServices } from "../../context/ServicesContext";
import { useOnline } from "../../hooks/useOnline";
import { errorMessage } from "../../utils/errorMessage";
import LockEmblem from "./LockEmblem";
import PinPad from "./PinPad";
import PinResetForm from "./PinResetForm";
import styles from "./PinUnlock.styles";
import { useAdminRecord } from "./useAdminRecord";
import { usePinLock } from "./usePinLock";

/** Asks for the PIN. `onUnlocked` gets the server's token, or null if the PIN is gone. */
export default function PinUnlock({ admin, name, onUnlocked, onReset }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const online = useOnline();
  const record = useAdminRecord(admin.playerId);
  const secondsLocked = usePinLock(admin);
  const [forgotten, setForgotten] = useState(false);

  const unlock = useMutation({
    mutationFn: (pin) => unlockAdmin(api, admin, pin),
    onSuccess: (token) => onUnlocked(token),
    onError({ code, details }) {
      if (details?.lockedUntil) record.amend({ lockedUntil: details.lockedUntil });
      if (code !== "pin_not_set") return;
      record.amend({ pinSet: false });
      onUnlocked(null);
    },
  });

  if (forgotten) {
    return (
      <PinResetForm
        playerId={admin.playerId}
        onReset={onReset}
        onCancel={() => setForgotten(false)}
      />
    );
  }

  function words() {
    if (secondsLocked > 0) {
      const note = t("deviceAdmin.pin.countdown", { count: secondsLocked });
      return { prompt: t("deviceAdmin.pin.locked"), note };
    }
    const prompt = t("deviceAdmin.pin.enter", { name });
    if (!online) return { prompt, note: t("deviceAdmin.needsInternet") };
    return { prompt, problem: problemWith(unlock.error, t) };
  }

  return (
    <View style={styles.unlock}>
      <PinPad
        {...words()}
        emblem={<LockEmblem secondsLocked={secondsLocked} />}
        submitLabel={t("deviceAdmin.pin.unlock")}
        busy={unlock.isPending}
        disabled={secondsLocked > 0 || !online}
        onSubmit={unlock.mutate}
      />
      <Button
        variant="text"
        label={t("deviceAdmin.pin.forgot")}
        disabled={!online}
        onPress={() => setForgotten(true)}
      />
    </View>
  );
}

function problemWith(error, t) {
  if (!error || error.details?.lockedUntil) return null;
  if (error.code !== "wrong_pin") return errorMessage(error, t);
  return t("deviceAdmin.pin.wrong", { count: error.details.triesLeft });
}
