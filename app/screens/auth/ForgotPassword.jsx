import { useTranslation } from "react-i18next";
import { forgotPasswordInput } from "../../../core/accounts.js";
import { askForResetLink } from "../../api/accounts";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ErrorNotice from "../../components/ErrorNotice";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { useSavingForm } from "../../hooks/useSavingForm";
import EmailField from "./EmailField";

export default function ForgotPassword({ navigation, route }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { control, save, submit } = useSavingForm({
    schema: forgotPasswordInput,
    defaultValues: { email: route.params?.email ?? "" },
    onSave: ({ email }) => askForResetLink(api, email),
  });

  return (
    <Screen title={t("auth.forgot")}>
      {save.isSuccess ? (
        <EmptyState
          icon="mail-outline"
          title={t("auth.checkMail")}
          message={t("auth.linkSent", { email: save.variables.email })}
          action={{ label: t("auth.backToSignIn"), onPress: () => navigation.popTo("SignIn") }}
        />
      ) : (
        <>
          <Text tone="secondary">{t("auth.forgotMessage")}</Text>
          <EmailField control={control} enterKeyHint="send" onSubmitEditing={submit} />
          <ErrorNotice error={save.error} />
          <Button label={t("auth.sendLink")} busy={save.isPending} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
