import { useState } from "react";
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

function OneWork({ id, ...viewProps }) {
  const artwork = useArtwork(id);
  return artwork.data ? (
    <Showing works={[artwork.data]} index={0} {...viewProps} />
  ) : (
    <Waiting query={artwork} />
  );
}

/** Returns the first playable work at or after `selectedId`, wrapping around, or undefined. */
function findCurrentWork(viewings, selectedId) {
  const startIndex = Math.max(
    0,
    viewings.findIndex(({ artwork }) => artwork.id === selectedId),
  );
  const rotated = [...viewings.slice(startIndex), ...viewings.slice(0, startIndex)];
  return rotated.find(({ viewing }) => playsInFull(viewing))?.artwork;
}

function WholePlaylist({ id, ...viewProps }) {
  const { t } = useTranslation();
  const playlist = usePlaylist(id);
  const viewings = useViewings(
    playlist.data?.items.map(({ artwork }) => artwork).filter(Boolean) ?? [],
  );
  const [selectedId, setSelectedId] = useState(null);
  if (!playlist.data || !viewings) return <Waiting query={playlist} />;

  const skipped = skippedMessage(viewings, t);
  const currentWork = findCurrentWork(viewings, selectedId);
  if (!currentWork) {
    return (
      <Screen title={playlist.data.name}>
        <EmptyState icon="play-outline" title={t("playlists.nothingToPlay")} message={skipped} />
      </Screen>
    );
  }

  if (currentWork.id !== selectedId) setSelectedId(currentWork.id);
  const works = viewings
    .filter(({ viewing }) => playsInFull(viewing))
    .map(({ artwork }) => artwork);
  return (
    <Showing
      works={works}
      index={works.indexOf(currentWork)}
      onSelect={setSelectedId}
      playlist={playlist.data}
      skipped={skipped}
      {...viewProps}
    />
  );
}

export default function Player({ route: { params } }) {
  // Held here because Showing unmounts while a lost connection leaves nothing to play.
  const [view, setView] = useState({ paused: false, muted: false, rotation: 0 });
  const viewProps = { view, onViewChange: (changes) => setView({ ...view, ...changes }) };

  return params?.playlistId ? (
    <WholePlaylist id={params.playlistId} {...viewProps} />
  ) : (
    <OneWork id={params?.artworkId} {...viewProps} />
  );
}
