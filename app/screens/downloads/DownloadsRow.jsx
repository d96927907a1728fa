import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { accessOf, endsSoon } from "../../../core/downloads.js";
import Row from "../../components/Row";
import { useAccount } from "../../context/AccountContext";
import { useServices } from "../../context/ServicesContext";
import { useShelf } from "../../hooks/useDownloads";
import { useNow } from "../../hooks/useNow";
import { useStoredTotal } from "../../hooks/useStoredTotal";

/** The way to Downloads from Settings. It stays while there is anything to delete. */
export default function DownloadsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const account = useAccount();
  const now = useNow();
  const { index, queue } = useShelf();
  const stored = Object.values(index);
  const all = [...stored, ...queue];
  const total = useStoredTotal(all);
  if (!files.supported || (!account.access.view && all.length === 0)) return null;

  const count = stored.filter((download) => endsSoon(download, now)).length;
  const warning = [
    stored.some((download) => accessOf(download, now) === "lapsed") && t("artwork.reconnect"),
    count > 0 && t("downloads.endingSoon", { count }),
  ].find(Boolean);

  return (
    <Row
      icon="arrow-down-circle-outline"
      title={t("downloads.title")}
      subtitle={warning ?? (all.length > 0 ? total : t("downloads.emptyTitle"))}
      subtitleTone={warning ? "accent" : "secondary"}
      onPress={() => navigation.navigate("Downloads")}
    />
  );
}
