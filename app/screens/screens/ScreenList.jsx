import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { foldText } from "../../../core/searchText.js";
import EmptyState from "../../components/EmptyState";
import RowGap from "../../components/RowGap";
import Section from "../../components/Section";

export function NoScreensMatch() {
  const { t } = useTranslation();
  return <EmptyState icon="search-outline" title={t("screens.noMatch")} />;
}

/** Groups above screens, narrowed by `search` (from usePlayerSearch). Other props go to the list. */
export default function ScreenList({
  search,
  groups,
  groupsAction,
  renderGroup,
  renderPlayer,
  ...list
}) {
  const { t } = useTranslation();
  const players = search.query.data;
  const matching = groups.filter(({ name }) => foldText(name).includes(foldText(search.q ?? "")));
  const headed = matching.length > 0 || Boolean(groupsAction && !search.q);

  const items = [
    headed && { id: "groups", heading: t("groups.title"), action: groupsAction },
    ...matching,
    headed && players.length > 0 && { id: "screens", heading: t("common.tabs.screens") },
    ...players,
  ].filter(Boolean);

  function typeOf(item) {
    if (item.heading) return "heading";
    return item.playerIds ? "group" : "player";
  }

  const renderers = {
    heading: ({ heading, action }) => <Section title={heading} action={action} />,
    group: renderGroup,
    player: renderPlayer,
  };

  return (
    <FlashList
      // Each search starts from the top.
      key={search.q}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={typeOf}
      renderItem={({ item }) => renderers[typeOf(item)](item)}
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={NoScreensMatch}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={search.loadMore}
      onEndReachedThreshold={3}
      {...list}
    />
  );
}
