import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PIN_MAX_DIGITS, PIN_MIN_DIGITS } from "../../../core/pin.js";
import { savePin } from "../../api/deviceAdmin";
import { useServices } from "../../context/ServicesContext";
import { errorMessage } from "../../utils/errorMessage";
import { showToast } from "../../utils/showToast";
import PinPad from "./PinPad";
import { useAdminRecord } from "./useAdminRecord";

/** Takes a new PIN twice, and saves it if both agree. */
export default function NewPinForm({ admin, pass, note, onSaved }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const record = useAdminRecord(admin.playerId);
  const [{ first, mismatched }, setEntry] = useState({});

  const save = useMutation({
    mutationFn: (pin) => pass.present((headers) => savePin(api, admin, pin, headers)),
    onSuccess(token) {
      pass.grant(token);
      record.amend({ pinSet: true });
      showToast(t("deviceAdmin.pin.saved"));
      onSaved();
    },
  });

  function submit(pin) {
    save.reset();
    if (!first) setEntry({ first: pin });
    else if (pin === first) save.mutate(pin);
    else setEntry({ mismatched: true });
  }

  const choose = t("deviceAdmin.pin.choose", { min: PIN_MIN_DIGITS, max: PIN_MAX_DIGITS });
  const failure = save.error && errorMessage(save.error, t);
  return (
    <PinPad
      prompt={first ? t("deviceAdmin.pin.repeat") : choose}
      problem={mismatched ? t("deviceAdmin.pin.mismatch") : failure}
      note={first ? null : note}
      submitLabel={first ? t("common.save") : t("deviceAdmin.pin.continue")}
      busy={save.isPending}
      onSubmit={submit}
    />
  );
}
