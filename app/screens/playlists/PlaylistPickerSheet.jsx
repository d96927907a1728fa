import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import PlaylistRow from "../../components/PlaylistRow";
import QueryView from "../../components/QueryView";
import RowGap from "../../components/RowGap";
import Section from "../../components/Section";
import Sheet from "../../components/Sheet";
import { usePlaylists } from "../../hooks/usePlaylists";

const FITS_A_SHORT_SHEET = 12;

/** `rowProps(playlist)` adjusts a row; `header` sits above the rows, and replaces the empty state. */
export default function PlaylistPickerSheet({ onPick, rowProps, header, ...sheet }) {
  const { t } = useTranslation();
  const playlists = usePlaylists();
  const tall = playlists.data?.length > FITS_A_SHORT_SHEET;
  const row = (playlist, key) => (
    <PlaylistRow
      key={key}
      playlist={playlist}
      onPress={() => onPick(playlist)}
      {...rowProps?.(playlist)}
    />
  );

  function rows(list) {
    if (tall)
      return (
        <FlashList
          data={list}
          renderItem={({ item }) => row(item)}
          ItemSeparatorComponent={RowGap}
        />
      );
    if (list.length > 0)
      return <Section>{list.map((playlist) => row(playlist, playlist.id))}</Section>;
    return header ? null : (
      <EmptyState
        icon="albums-outline"
        title={t("playlists.noneYet")}
        message={t("playlists.emptyMessage")}
      />
    );
  }

  return (
    <Sheet tall={tall} {...sheet}>
      {header}
      <QueryView query={playlists}>{rows}</QueryView>
    </Sheet>
  );
}
