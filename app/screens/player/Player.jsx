import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useArtwork } from "../../hooks/useArtworks";
import { usePlaylist } from "../../hooks/usePlaylists";
import { useViewings } from "../../hooks/useViewings";
import { playsInFull } from "../../utils/viewingOf";
import Showing from "./Showing";
import { skippedMessage } from "./skippedMessage";

function Waiting({ query }) {
  const skeleton = <Skeleton picture rows={0} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}

function OneWork({ id }) {
  const artwork = useArtwork(id);
  return artwork.data ? <Showing works={[artwork.data]} /> : <Waiting query={artwork} />;
}

function WholePlaylist({ id }) {
  const { t } = useTranslation();
  const playlist = usePlaylist(id);
  const viewings = useViewings(
    playlist.data?.items.map(({ artwork }) => artwork).filter(Boolean) ?? [],
  );
  if (!playlist.data || !viewings) return <Waiting query={playlist} />;

  const works = viewings
    .filter(({ viewing }) => playsInFull(viewing))
    .map(({ artwork }) => artwork);
  const skipped = skippedMessage(viewings, t);
  if (works.length > 0) return <Showing works={works} playlist={playlist.data} skipped={skipped} />;
  return (
    <Screen title={playlist.data.name}>
      <EmptyState icon="play-outline" title={t("playlists.nothingToPlay")} message={skipped} />
    </Screen>
  );
}

export default function Player({ route: { params } }) {
  return params?.playlistId ? (
    <WholePlaylist id={params.playlistId} />
  ) : (
    <OneWork id={params?.artworkId} />
  );
}
