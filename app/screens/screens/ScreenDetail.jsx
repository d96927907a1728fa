import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { usePlayer } from "../../hooks/usePlayers";
import Capabilities from "./Capabilities";
import FitAndRotation from "./FitAndRotation";
import RemotePanel from "./RemotePanel";
import ScreenMenu from "./ScreenMenu";
import ScreenSettings from "./ScreenSettings";
import { useScreenRemote } from "./useScreenRemote";

function Controls({ player }) {
  const remote = useScreenRemote(player);
  return (
    <>
      <RemotePanel player={player} remote={remote} />
      <FitAndRotation player={player} remote={remote} />
      <Capabilities player={player} />
      <ScreenSettings player={player} />
    </>
  );
}

export default function ScreenDetail({ route }) {
  const query = usePlayer(route.params.id);
  return (
    <Screen
      title={query.data?.name}
      action={query.data && <ScreenMenu player={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton picture />}>
        {(player) => <Controls key={player.id} player={player} />}
      </QueryView>
    </Screen>
  );
}
