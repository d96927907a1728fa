import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { allPlayers } from "../../api/players";
import Button from "../../components/Button";
import ChoiceRow from "../../components/ChoiceRow";
import ErrorNotice from "../../components/ErrorNotice";
import QueryView from "../../components/QueryView";
import RowGap from "../../components/RowGap";
import SearchField from "../../components/SearchField";
import Section from "../../components/Section";
import { useServices } from "../../context/ServicesContext";
import { useGroups } from "../../hooks/useGroups";
import { usePlayerSearch } from "../../hooks/usePlayers";
import { PlayerPicture } from "../screens/PlayerRow";
import { can } from "../screens/playerStatus";
import { NoScreensMatch } from "../screens/ScreenList";
import styles from "./GroupEditor.styles";

const capableOf = (players) => players.filter((player) => can(player, "groups"));

/** A checklist of the screens that can be grouped. `children` scroll above it. */
export default function MemberPicker({ groupId, value, onChange, children }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const search = usePlayerSearch();
  const { data: groups = [] } = useGroups();
  const players = capableOf(search.query.data ?? []);
  const chosen = new Set(value);
  const allChosen = players.length > 0 && players.every(({ id }) => chosen.has(id));

  function choose(some, wanted) {
    const ids = new Set(some.map(({ id }) => id));
    const others = value.filter((id) => !ids.has(id));
    onChange(wanted ? [...others, ...ids] : others);
  }

  // The list may hold only its first page.
  const chooseAll = useMutation({
    mutationFn: () => allPlayers(api, { q: search.q }),
    onSuccess: (all, wanted) => choose(capableOf(all), wanted),
  });

  function otherGroupOf(player) {
    const other = groups.find(({ id }) => id === player.groupId && id !== groupId);
    if (!other) return {};
    return chosen.has(player.id)
      ? { subtitle: t("groups.movesFrom", { name: other.name }), subtitleTone: "accent" }
      : { subtitle: other.name };
  }

  const renderItem = ({ item }) => (
    <ChoiceRow
      multiple
      leading={<PlayerPicture player={item} />}
      title={item.name}
      selected={chosen.has(item.id)}
      onPress={() => choose([item], !chosen.has(item.id))}
      {...otherGroupOf(item)}
    />
  );

  const header = (
    <View style={styles.header}>
      {children}
      <Section
        title={t("groups.chosen", { chosen: value.length })}
        action={
          <Button
            small
            variant="text"
            label={allChosen ? t("groups.chooseNone") : t("groups.chooseAll")}
            busy={chooseAll.isPending}
            onPress={() => chooseAll.mutate(!allChosen)}
          />
        }
      />
      <ErrorNotice error={chooseAll.error} />
      {search.field && <SearchField label={t("screens.search")} {...search.field} />}
    </View>
  );

  return (
    <FlashList
      data={players}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={search.query}>{() => <NoScreensMatch />}</QueryView>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={search.loadMore}
    />
  );
}
