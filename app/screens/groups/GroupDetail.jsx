import { FlashList } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import RowGap from "../../components/RowGap";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Skeleton from "../../components/Skeleton";
import { useGroup } from "../../hooks/useGroups";
import { usePlayer, usePlayers } from "../../hooks/usePlayers";
import { useScrollProps } from "../../hooks/useScrollProps";
import { refreshScreens } from "../../services/screenCache";
import SchedulesRow from "../schedules/SchedulesRow";
import PlayerRow from "../screens/PlayerRow";
import { isOnline } from "../screens/playerStatus";
import styles from "./GroupDetail.styles";
import GroupMenu from "./GroupMenu";
import GroupRemote from "./GroupRemote";
import { onlineLine } from "./groupStatus";
import { useGroupCommands } from "./useGroupCommands";

/** Prefers an online member that received the last command. */
function selectMirroredMember(members, outcome) {
  const missedIds = new Set(outcome?.missed.map(({ playerId }) => playerId));
  const onlineMembers = members.filter(isOnline);
  return onlineMembers.find(({ id }) => !missedIds.has(id)) ?? onlineMembers[0] ?? members[0];
}

function Overview({ group, members, onChangeMembers }) {
  const { t } = useTranslation();
  const commands = useGroupCommands();
  const mirrored = usePlayer(
    selectMirroredMember([...group.previews, ...members], commands.outcome)?.id,
  );
  const changeMembers = { label: t("groups.changeMembers"), onPress: onChangeMembers };
  const schedules = (
    <SchedulesRow targetType="group" targetId={group.id} count={group.scheduleCount} />
  );

  if (group.playerIds.length === 0) {
    return (
      <View style={styles.header}>
        <EmptyState icon="grid-outline" title={t("groups.noMembers")} action={changeMembers} />
        {schedules}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <QueryView query={mirrored} skeleton={<Skeleton picture rows={2} />}>
        {(member) => <GroupRemote group={group} member={member} commands={commands} />}
      </QueryView>
      {schedules}
      <Section
        title={onlineLine(group, t)}
        action={<Button small variant="text" {...changeMembers} />}
      />
    </View>
  );
}

export default function GroupDetail({ navigation, route }) {
  const { id } = route.params;
  const client = useQueryClient();
  const query = useGroup(id);
  const members = usePlayers({ groupId: id });
  const scrollProps = useScrollProps({ onRefresh: () => refreshScreens(client) });
  const rows = (query.data && members.query.data) ?? [];

  const header = (
    <QueryView query={query} skeleton={<Skeleton picture />}>
      {(group) => (
        <Overview
          key={group.id}
          group={group}
          members={rows}
          onChangeMembers={() => navigation.navigate("GroupEditor", { id })}
        />
      )}
    </QueryView>
  );

  const renderItem = ({ item }) => (
    <PlayerRow player={item} onPress={() => navigation.push("ScreenDetail", { id: item.id })} />
  );

  return (
    <Screen
      scroll={false}
      title={query.data?.name}
      action={query.data && <GroupMenu group={query.data} />}
    >
      <FlashList
        data={rows}
        keyExtractor={(player) => player.id}
        renderItem={renderItem}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data && <QueryView query={members.query}>{() => null}</QueryView>}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={members.loadMore}
        {...scrollProps}
      />
    </Screen>
  );
}
