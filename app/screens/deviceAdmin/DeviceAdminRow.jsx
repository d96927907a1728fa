import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { isUpdating, openFault } from "../../../core/boxReport.js";
import { hasDeviceAdmin } from "../../../core/deviceAdmin.js";
import { adminQuery } from "../../api/deviceAdmin";
import Row from "../../components/Row";
import { useServices } from "../../context/ServicesContext";
import { storedSummary } from "./Readiness";

function headline({ faults, update, available }, t) {
  const fault = openFault(faults);
  if (fault) return [t(`deviceAdmin.recovery.faults.${fault.kind}`), "danger"];
  if (isUpdating(update)) return [t(`deviceAdmin.update.steps.${update.phase}`), "accent"];
  if (available) return [t("deviceAdmin.update.waiting"), "accent"];
  return [t("deviceAdmin.update.upToDate"), "secondary"];
}

/** The way into Device Admin, on players that have one. */
export default function DeviceAdminRow({ player }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const navigation = useNavigation();
  const enabled = hasDeviceAdmin(player);
  const { data: admin } = useQuery({ ...adminQuery(api, player.id), enabled });
  if (!enabled) return null;

  const [news, tone] = admin ? headline(admin, t) : [player.osVersion, "secondary"];
  const stored =
    admin?.offlineExhibition && admin.exhibition ? [storedSummary(admin.exhibition, t)] : [];
  return (
    <Row
      icon="shield-checkmark-outline"
      title={t("deviceAdmin.title")}
      subtitle={[news, ...stored].join(" · ")}
      subtitleTone={tone}
      onPress={() => navigation.navigate("DeviceAdmin", { id: player.id })}
    />
  );
}
