import { useTranslation } from "react-i18next";
import { changePasswordInput } from "../../../core/accounts.js";
import { changePassword } from "../../api/accounts";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import OfflineReason from "../../components/OfflineReason";
import PasswordField from "../../components/PasswordField";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { useOnline } from "../../hooks/useOnline";
import { useSavingForm } from "../../hooks/useSavingForm";
import { showToast } from "../../utils/showToast";

export default function ChangePassword({ navigation }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const online = useOnline();
  const { control, setFocus, save, submit } = useSavingForm({
    schema: changePasswordInput,
    defaultValues: { currentPassword: "", newPassword: "" },
    async onSave(passwords) {
      await changePassword(api, passwords);
      showToast(t("settings.password.changed"));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t("settings.password.title")}>
      <Text tone="secondary">{t("settings.password.message")}</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t("settings.password.current")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <PasswordField isNew control={control} name="newPassword" onSubmitEditing={submit} />
      <ErrorNotice error={save.error} />
      <Button label={t("common.save")} busy={save.isPending} disabled={!online} onPress={submit} />
      <OfflineReason message={t("settings.needsInternet")} />
    </Screen>
  );
}
