import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";

export default function NoScreens({ onPair }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="tv-outline"
      title={t("screens.empty.title")}
      message={t("screens.empty.message")}
      action={{ label: t("screens.empty.action"), icon: "qr-code-outline", onPress: onPair }}
    />
  );
}
