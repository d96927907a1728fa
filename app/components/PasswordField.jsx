import { useTranslation } from "react-i18next";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../../core/accounts.js";
import FormField from "./FormField";

/** A password that the person knows, or with `isNew`, one that they are choosing. */
export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const rule = t("auth.passwordRule", { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH });
  return (
    <FormField
      secret
      name="password"
      label={isNew ? t("auth.newPassword") : t("auth.password")}
      hint={isNew ? rule : undefined}
      invalidMessage={isNew ? rule : t("auth.passwordMissing")}
      autoComplete={isNew ? "new-password" : "current-password"}
      enterKeyHint="go"
      {...props}
    />
  );
}
