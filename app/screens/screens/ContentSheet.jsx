import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ArtworkPicture from "../../components/ArtworkPicture";
import ChipGroup from "../../components/ChipGroup";
import EmptyState from "../../components/EmptyState";
import PlaylistRow from "../../components/PlaylistRow";
import QueryView from "../../components/QueryView";
import Row from "../../components/Row";
import RowGap from "../../components/RowGap";
import SearchField from "../../components/SearchField";
import Sheet from "../../components/Sheet";
import { useCatalogue } from "../../hooks/useArtworks";
import { useDebounced } from "../../hooks/useDebounced";
import { usePlaylists } from "../../hooks/usePlaylists";
import { showArtwork, showPlaylist } from "./orders";

function PlaylistChoices({ playlists, onChoose }) {
  const renderItem = ({ item }) => (
    <PlaylistRow
      playlist={item}
      trailing={null}
      disabled={item.playableCount === 0}
      onPress={() => onChoose(showPlaylist(item))}
    />
  );
  return <FlashList data={playlists} renderItem={renderItem} ItemSeparatorComponent={RowGap} />;
}

function WorkChoices({ onChoose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const catalogue = useCatalogue({ q: useDebounced(typed.trim()) });

  const renderItem = ({ item }) => (
    <Row
      leading={<ArtworkPicture artwork={item} />}
      title={item.title}
      subtitle={item.licensed ? item.artistName : t("errors.artwork_locked")}
      trailing={null}
      disabled={!item.licensed}
      onPress={() => onChoose(showArtwork(item))}
    />
  );

  return (
    <>
      <SearchField label={t("discover.search")} value={typed} onChangeText={setTyped} />
      <QueryView query={catalogue}>
        {(works) => (
          <FlashList
            data={works}
            renderItem={renderItem}
            ItemSeparatorComponent={RowGap}
            ListEmptyComponent={<EmptyState icon="search-outline" title={t("discover.noMatch")} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onEndReached={() =>
              catalogue.hasNextPage && catalogue.fetchNextPage({ cancelRefetch: false })
            }
          />
        )}
      </QueryView>
    </>
  );
}

function ContentChoices({ onChoose }) {
  const { t } = useTranslation();
  const { data: playlists = [] } = usePlaylists();
  const [kind, setKind] = useState("playlists");
  if (playlists.length === 0) return <WorkChoices onChoose={onChoose} />;

  const kinds = [
    { value: "playlists", label: t("common.tabs.playlists") },
    { value: "works", label: t("screens.content.works") },
  ];
  return (
    <>
      <ChipGroup
        label={t("screens.content.choose")}
        options={kinds}
        value={kind}
        onChange={setKind}
      />
      {kind === "works" ? (
        <WorkChoices onChoose={onChoose} />
      ) : (
        <PlaylistChoices playlists={playlists} onChoose={onChoose} />
      )}
    </>
  );
}

/** Picks a playlist or a work, and hands `onChoose` the order that shows it. */
export default function ContentSheet({ visible, onClose, onChoose }) {
  const { t } = useTranslation();

  function choose(order) {
    onClose();
    onChoose(order);
  }

  return (
    <Sheet tall visible={visible} onClose={onClose} title={t("screens.content.choose")}>
      <ContentChoices onChoose={choose} />
    </Sheet>
  );
}
