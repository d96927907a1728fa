import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { acceptInviteInput } from "../../../core/accounts.js";
import { acceptInvite } from "../../api/accounts";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import PasswordField from "../../components/PasswordField";
import { useAccount } from "../../context/AccountContext";
import { useServices } from "../../context/ServicesContext";
import { useSavingForm } from "../../hooks/useSavingForm";
import Doorway from "./Doorway";

export default function ChoosePassword({ token, invite: { email, purpose } }) {
  const { t, i18n } = useTranslation();
  const { api, session, language } = useServices();
  const navigation = useNavigation();
  const account = useAccount();
  const newcomer = purpose === "invite";
  const { control, save, submit } = useSavingForm({
    schema: acceptInviteInput,
    defaultValues: { token, password: "" },
    async onSave({ password }) {
      const granted = await acceptInvite(api, token, password);
      if (account) navigation.popTo("Tabs", { screen: "Discover" });
      await session.begin(granted);
      await (newcomer ? language.choose(i18n.language) : language.adopt(granted.user.locale));
    },
  });

  return (
    <Doorway
      title={newcomer ? t("auth.welcome") : t("auth.welcomeBack")}
      message={t("auth.choosePasswordFor", { email })}
    >
      {account && account.email !== email && (
        <Notice message={t("auth.replacesAccount", { email: account.email })} />
      )}
      <PasswordField isNew control={control} onSubmitEditing={submit} />
      <ErrorNotice error={save.error} />
      <Button label={t("auth.setPassword")} busy={save.isPending} onPress={submit} />
    </Doorway>
  );
}
