import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { passwordInput } from "../../../core/accounts.js";
import { resetPin } from "../../api/deviceAdmin";
import Button from "../../components/Button";
import FormField from "../../components/FormField";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { errorMessage } from "../../utils/errorMessage";
import { useAdminRecord } from "./useAdminRecord";

export default function PinResetForm({ playerId, onReset, onCancel }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const record = useAdminRecord(playerId);
  const { control, handleSubmit } = useForm({
    defaultValues: { password: "" },
    resolver: zodResolver(passwordInput),
  });
  const reset = useMutation({
    mutationFn: ({ password }) => resetPin(api, playerId, password),
    onSuccess() {
      record.amend({ pinSet: false, lockedUntil: null });
      onReset();
    },
  });
  const submit = handleSubmit((values) => reset.isPending || reset.mutate(values));

  return (
    <>
      <Text tone="secondary">{t("deviceAdmin.pin.resetHint")}</Text>
      <FormField
        secret
        autoFocus
        control={control}
        name="password"
        label={t("deviceAdmin.pin.password")}
        invalidMessage={t("deviceAdmin.pin.passwordNeeded")}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...(reset.error && { error: errorMessage(reset.error, t) })}
      />
      <Button label={t("deviceAdmin.pin.reset")} busy={reset.isPending} onPress={submit} />
      <Button variant="outline" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}
