import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { isUpdating } from "../../../core/boxReport.js";
import { SECOND } from "../../../core/clock.js";
import { hasDeviceAdmin } from "../../../core/deviceAdmin.js";
import { adminQuery } from "../../api/deviceAdmin";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import { usePlayer } from "../../hooks/usePlayers";
import AdminPanel from "./AdminPanel";

// Events bring each step; this notices a box that has gone quiet in the middle of one.
const whileUpdating = ({ state }) => isUpdating(state.data?.update) && 5 * SECOND;

function AdminOf({ player }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const query = useQuery({ ...adminQuery(api, player.id), refetchInterval: whileUpdating });
  return (
    <QueryView query={query} offlineMessage={t("deviceAdmin.needsInternet")}>
      {(admin) => <AdminPanel admin={admin} player={player} />}
    </QueryView>
  );
}

export default function DeviceAdmin({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = usePlayer(id);
  const unsupported = query.data && !hasDeviceAdmin(query.data);

  // A link can name any screen, and a missing capability is never shown as an error.
  useEffect(() => {
    if (unsupported) navigation.popTo("ScreenDetail", { id });
  }, [unsupported, navigation, id]);

  return (
    <Screen title={t("deviceAdmin.title")}>
      <QueryView query={query} offlineMessage={t("deviceAdmin.needsInternet")}>
        {(player) => (unsupported ? null : <AdminOf key={id} player={player} />)}
      </QueryView>
    </Screen>
  );
}
