import { useState } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useOnline } from "../../hooks/useOnline";
import { usePlaylist } from "../../hooks/usePlaylists";
import { useScrollProps } from "../../hooks/useScrollProps";
import PlaylistActions from "./PlaylistActions";
import PlaylistCover from "./PlaylistCover";
import styles from "./PlaylistDetail.styles";
import PlaylistItems from "./PlaylistItems";
import PlaylistMenu from "./PlaylistMenu";

export default function PlaylistDetail({ navigation, route }) {
  const { t } = useTranslation();
  const online = useOnline();
  const query = usePlaylist(route.params.id);
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const scroller = useAnimatedRef();
  const [sheet, setSheet] = useState(null);

  function contents(playlist) {
    if (playlist.items.length === 0) {
      const action = {
        label: t("playlists.browse"),
        onPress: () => navigation.popTo("Tabs", { screen: "Discover" }),
      };
      return (
        <EmptyState
          icon="images-outline"
          title={t("playlists.noWorks")}
          message={t("playlists.emptyMessage")}
          action={action}
        />
      );
    }
    const works = playlist.items.map(({ artwork }) => artwork).filter(Boolean);
    return (
      <>
        {works.length > 0 && <PlaylistCover works={works} style={styles.cover} />}
        {works.length > 0 && <PlaylistActions playlist={playlist} works={works} />}
        <PlaylistItems playlist={playlist} scroller={scroller} />
      </>
    );
  }

  return (
    <Screen
      scroll={false}
      title={query.data?.name}
      action={
        query.data && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common.more")}
            disabled={!online}
            onPress={() => setSheet("menu")}
          />
        )
      }
    >
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={[contentContainerStyle, styles.content]}
        {...scrollProps}
      >
        <QueryView query={query} skeleton={<Skeleton picture />}>
          {contents}
        </QueryView>
      </Animated.ScrollView>
      {query.data && <PlaylistMenu playlist={query.data} sheet={sheet} onSheet={setSheet} />}
    </Screen>
  );
}
