import { useTranslation } from "react-i18next";
import { useAccount } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { showToast } from "../utils/showToast";

export function useOpenStudio() {
  const { t } = useTranslation();
  const { screen } = useServices();
  const { studioUrl } = useAccount();
  return () =>
    screen
      .openInBrowser(studioUrl)
      .catch(() => showToast(t("artist.studioFailed"), { failed: true }));
}
