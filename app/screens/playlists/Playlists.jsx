import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import OfflineReason from "../../components/OfflineReason";
import QueryView from "../../components/QueryView";
import RowGap from "../../components/RowGap";
import Screen from "../../components/Screen";
import { useOnline } from "../../hooks/useOnline";
import { usePlaylists } from "../../hooks/usePlaylists";
import { useScrollProps } from "../../hooks/useScrollProps";
import NewPlaylistSheet from "./NewPlaylistSheet";
import PlaylistCard from "./PlaylistCard";
import styles from "./Playlists.styles";

export default function Playlists({ navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const playlists = usePlaylists();
  const scrollProps = useScrollProps({ onRefresh: playlists.refetch });
  const [creating, setCreating] = useState(false);
  const close = () => setCreating(false);

  const invitation = () => (
    <EmptyState
      icon="albums-outline"
      title={t("playlists.empty")}
      message={t("playlists.emptyMessage")}
      action={{ label: t("playlists.browse"), onPress: () => navigation.navigate("Discover") }}
    />
  );

  return (
    <Screen
      large
      scroll={false}
      title={t("common.tabs.playlists")}
      action={
        <Button
          small
          variant="accent"
          icon="add"
          label={t("common.create")}
          disabled={!online}
          onPress={() => setCreating(true)}
        />
      }
    >
      <FlashList
        data={playlists.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PlaylistCard
            playlist={item}
            onPress={() => navigation.navigate("Playlist", { id: item.id })}
          />
        )}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponent={
          <OfflineReason message={t("playlists.needsInternet")} style={styles.reason} />
        }
        ListEmptyComponent={<QueryView query={playlists}>{invitation}</QueryView>}
        maintainVisibleContentPosition={{ disabled: true }}
        {...scrollProps}
      />
      <NewPlaylistSheet visible={creating} onClose={close} onCreated={close} />
    </Screen>
  );
}
