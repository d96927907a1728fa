import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import Skeleton from "../../components/Skeleton";
import { useGroups } from "../../hooks/useGroups";
import { usePlayerSearch } from "../../hooks/usePlayers";
import { usePlaylists } from "../../hooks/usePlaylists";
import { useSchedules } from "../../hooks/useSchedules";
import { useScrollProps } from "../../hooks/useScrollProps";
import { refreshScreens } from "../../services/screenCache";
import GroupCard from "../groups/GroupCard";
import NoScreens from "./NoScreens";
import PlayerRow from "./PlayerRow";
import { can } from "./playerStatus";
import ScreenList from "./ScreenList";
import styles from "./Screens.styles";

export default function Screens({ navigation }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const search = usePlayerSearch();
  const groups = useGroups();
  const { data: groupEntries = [] } = useSchedules({ targetType: "group" });
  const { data: playlists = [] } = usePlaylists();
  const playableIds = new Set(
    playlists.filter(({ playableCount }) => playableCount > 0).map(({ id }) => id),
  );
  const playableEntries = groupEntries.filter(({ playlistId }) => playableIds.has(playlistId));
  const scrollProps = useScrollProps({ onRefresh: () => refreshScreens(client) });
  const pair = () => navigation.navigate("Pair");

  const newGroup = search.query.data?.some((player) => can(player, "groups")) && (
    <Button
      small
      variant="text"
      label={t("groups.new")}
      onPress={() => navigation.navigate("GroupEditor")}
    />
  );

  const renderGroup = (group) => (
    <GroupCard
      group={group}
      entries={playableEntries.filter(({ targetId }) => targetId === group.id)}
      onPress={() => navigation.navigate("GroupDetail", { id: group.id })}
    />
  );

  const renderPlayer = (player) => (
    <PlayerRow
      player={player}
      onPress={() => navigation.navigate("ScreenDetail", { id: player.id })}
    />
  );

  return (
    <Screen
      large
      scroll={false}
      title={t("common.tabs.screens")}
      action={<Button small variant="accent" icon="add" label={t("screens.add")} onPress={pair} />}
    >
      {search.field && (
        <SearchField label={t("screens.search")} style={styles.aboveList} {...search.field} />
      )}
      <QueryView
        query={search.query}
        skeleton={
          <View style={styles.aboveList}>
            <Skeleton />
          </View>
        }
      >
        {(players) =>
          players.length === 0 && !search.field && !groups.data?.length ? (
            <NoScreens onPair={pair} />
          ) : (
            <ScreenList
              search={search}
              groups={groups.data ?? []}
              groupsAction={newGroup}
              renderGroup={renderGroup}
              renderPlayer={renderPlayer}
              ListHeaderComponent={<ErrorNotice error={groups.data ? null : groups.error} />}
              {...scrollProps}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
