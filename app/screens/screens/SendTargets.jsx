import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { sendCommand } from "../../api/commands";
import QueryView from "../../components/QueryView";
import SearchField from "../../components/SearchField";
import { useServices } from "../../context/ServicesContext";
import { useGroups } from "../../hooks/useGroups";
import { useOnline } from "../../hooks/useOnline";
import { usePlayerSearch } from "../../hooks/usePlayers";
import { offerRetry } from "../../utils/offerRetry";
import GroupOutcome from "../groups/GroupOutcome";
import GroupRow from "../groups/GroupRow";
import { useGroupCommands } from "../groups/useGroupCommands";
import NeedsInternet from "./NeedsInternet";
import NoScreens from "./NoScreens";
import PlayerRow from "./PlayerRow";
import { isOnline } from "./playerStatus";
import ScreenList from "./ScreenList";

export default function SendTargets({ command, onSent, onPair }) {
  const { t } = useTranslation();
  const services = useServices();
  const online = useOnline();
  const search = usePlayerSearch();
  const { data: groups = [] } = useGroups();
  const [busyId, setBusyId] = useState(null);
  const groupCommands = useGroupCommands({ onReachedAll: (group) => onSent(group, "GroupDetail") });

  const toGroup = (group) => groupCommands.send(group, command);
  const toPlayer = (player) =>
    sendCommand(services, player.id, command).then(() => onSent(player, "ScreenDetail"));

  function send(target, deliver) {
    setBusyId(target.id);
    deliver(target)
      .catch((error) => offerRetry(error, t, () => send(target, deliver)))
      .finally(() => setBusyId((id) => (id === target.id ? null : id)));
  }

  function rowProps(target, reachable, deliver) {
    const busy = busyId === target.id;
    return {
      "aria-busy": busy,
      disabled: !online || !reachable,
      trailing: busy ? <ActivityIndicator aria-hidden size={20} /> : null,
      onPress: () => busy || send(target, deliver),
    };
  }

  return (
    <>
      <NeedsInternet />
      <GroupOutcome {...groupCommands} />
      {search.field && <SearchField label={t("screens.search")} {...search.field} />}
      <QueryView query={search.query}>
        {(players) =>
          players.length === 0 && !search.field ? (
            <NoScreens onPair={onPair} />
          ) : (
            <ScreenList
              search={search}
              groups={groups}
              renderGroup={(group) => (
                <GroupRow group={group} {...rowProps(group, group.onlineCount > 0, toGroup)} />
              )}
              renderPlayer={(player) => (
                <PlayerRow player={player} {...rowProps(player, isOnline(player), toPlayer)} />
              )}
            />
          )
        }
      </QueryView>
    </>
  );
}
