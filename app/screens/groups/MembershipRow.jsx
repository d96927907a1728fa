import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveGroup } from "../../api/groups";
import ErrorNotice from "../../components/ErrorNotice";
import QueryView from "../../components/QueryView";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Sheet from "../../components/Sheet";
import { useGroups } from "../../hooks/useGroups";
import { useScreensMutation } from "../../hooks/useScreensMutation";
import GroupRow from "./GroupRow";

function GroupChoices({ player, onJoined, onNew }) {
  const { t } = useTranslation();
  const groups = useGroups();
  const save = useScreensMutation(saveGroup, { onSuccess: onJoined });
  const join = ({ id, playerIds }) => save.mutate({ id, playerIds: [...playerIds, player.id] });

  return (
    <Section>
      <ErrorNotice error={save.error} />
      <Row icon="add" title={t("groups.new")} onPress={onNew} />
      <QueryView query={groups}>
        {(list) =>
          list.map((group) => (
            <GroupRow
              key={group.id}
              group={group}
              trailing={null}
              disabled={save.isPending}
              onPress={() => join(group)}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}

/** Leads to a screen's group, or lets it join one. */
export default function MembershipRow({ player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [joining, setJoining] = useState(false);
  const close = () => setJoining(false);

  function open() {
    if (player.groupId) navigation.navigate("GroupDetail", { id: player.groupId }, { pop: true });
    else setJoining(true);
  }

  function startGroup() {
    close();
    navigation.navigate("GroupEditor", { playerId: player.id });
  }

  return (
    <>
      <Row
        icon="grid-outline"
        title={t("groups.one")}
        subtitle={player.groupName ?? t("groups.join")}
        onPress={open}
      />
      <Sheet visible={joining} onClose={close} title={t("groups.join")}>
        <GroupChoices player={player} onJoined={close} onNew={startGroup} />
      </Sheet>
    </>
  );
}
