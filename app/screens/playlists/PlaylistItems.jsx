import { useState } from "react";
import { useTranslation } from "react-i18next";
import Sortable from "react-native-sortables";
import Button from "../../components/Button";
import MenuSheet from "../../components/MenuSheet";
import Section from "../../components/Section";
import { useServices } from "../../context/ServicesContext";
import { useOnline } from "../../hooks/useOnline";
import { usePlaylistEdits } from "../../hooks/usePlaylistEdits";
import { space } from "../../theme";
import { showToast } from "../../utils/showToast";
import PlaylistItem from "./PlaylistItem";

// A list that can be dragged draws all its rows, so a long one is opened in parts.
const ROWS_AT_A_TIME = 50;

export default function PlaylistItems({ playlist: { id, items }, scroller }) {
  const { t } = useTranslation();
  const { screen } = useServices();
  const online = useOnline();
  const edits = usePlaylistEdits();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const [menu, setMenu] = useState({ item: null, open: false });

  const { item: chosen } = menu;
  const index = items.findIndex(({ artworkId }) => artworkId === chosen?.artworkId);
  const title = chosen?.artwork?.title ?? t("playlists.unavailable");
  const last = items.length - 1;

  function moveTo(to) {
    edits.insertItem(id, chosen, to);
    showToast(t("playlists.moved", { title, position: to + 1 }));
  }

  function remove() {
    edits.removeItem(id, chosen.artworkId);
    const undo = { label: t("common.undo"), onPress: () => edits.insertItem(id, chosen, index) };
    showToast(t("playlists.removed", { title }), { action: chosen.artwork && undo });
  }

  return (
    <Section title={t("common.works", { count: items.length })}>
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={space.sm}
        data={items.slice(0, rows)}
        keyExtractor={({ artworkId }) => artworkId}
        renderItem={({ item }) => (
          <PlaylistItem
            artwork={item.artwork}
            editable={online}
            onMenu={() => setMenu({ item, open: true })}
          />
        )}
        scrollableRef={scroller}
        sortEnabled={online}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        onDragStart={() => screen.tap()}
        onDragEnd={({ fromIndex, toIndex }) =>
          fromIndex !== toIndex && edits.insertItem(id, items[fromIndex], toIndex)
        }
      />
      {items.length > rows && (
        <Button
          variant="outline"
          label={t("playlists.showMore")}
          onPress={() => setRows(rows + ROWS_AT_A_TIME)}
        />
      )}
      <MenuSheet
        title={title}
        visible={menu.open}
        onClose={() => setMenu({ ...menu, open: false })}
        items={[
          index > 1 && {
            icon: "arrow-up-circle-outline",
            title: t("playlists.moveFirst"),
            onPress: () => moveTo(0),
          },
          index > 0 && {
            icon: "arrow-up-outline",
            title: t("playlists.moveUp"),
            onPress: () => moveTo(index - 1),
          },
          index < last && {
            icon: "arrow-down-outline",
            title: t("playlists.moveDown"),
            onPress: () => moveTo(index + 1),
          },
          {
            icon: "remove-circle-outline",
            title: t("common.remove"),
            danger: true,
            onPress: remove,
          },
        ]}
      />
    </Section>
  );
}
