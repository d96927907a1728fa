import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField";

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t("auth.email")}
      invalidMessage={t("auth.emailRule")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
