import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice";
import { useOnline } from "../../hooks/useOnline";

/** Why the controls around it are disabled while the phone is offline. */
export default function NeedsInternet() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice tone="secondary" icon="cloud-offline-outline" message={t("screens.needsInternet")} />
  );
}
