import { useTranslation } from "react-i18next";
import { signInInput } from "../../../core/accounts.js";
import { signIn } from "../../api/accounts";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import PasswordField from "../../components/PasswordField";
import { useServices } from "../../context/ServicesContext";
import { useSavingForm } from "../../hooks/useSavingForm";
import Doorway from "./Doorway";
import EmailField from "./EmailField";

export default function SignIn({ navigation }) {
  const { t } = useTranslation();
  const { api, session, language } = useServices();
  const { control, setFocus, getValues, save, submit } = useSavingForm({
    schema: signInInput,
    defaultValues: { email: "", password: "" },
    async onSave(credentials) {
      const granted = await signIn(api, credentials);
      await language.adopt(granted.user.locale);
      await session.begin(granted);
    },
  });

  return (
    <Doorway title={t("common.appName")} message={t("auth.byInvitation")}>
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField control={control} onSubmitEditing={submit} />
      <ErrorNotice error={save.error} />
      <Button label={t("auth.signIn")} busy={save.isPending} onPress={submit} />
      <Button
        small
        variant="text"
        label={t("auth.forgot")}
        onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
      />
    </Doorway>
  );
}
