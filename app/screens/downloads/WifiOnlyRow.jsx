import { useTranslation } from "react-i18next";
import SwitchRow from "../../components/SwitchRow";
import { useServices } from "../../context/ServicesContext";
import { useWifiOnly } from "../../hooks/useDownloads";

export default function WifiOnlyRow() {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const wifiOnly = useWifiOnly();
  return (
    <SwitchRow
      icon="wifi-outline"
      title={t("downloads.wifiOnly")}
      value={wifiOnly}
      onChange={downloads.setWifiOnly}
    />
  );
}
