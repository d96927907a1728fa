import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as playlists from "../api/playlists";
import { useServices } from "../context/ServicesContext";
import { offerRetry } from "../utils/offerRetry";

const EDITS = ["playlistEdit"];

/** Every change to a playlist. They reach the server one at a time, in the order they were made. */
export function usePlaylistEdits() {
  const { t } = useTranslation();
  const { api } = useServices();
  const client = useQueryClient();

  function accept(playlist) {
    client.setQueryData(playlists.playlistsKey, (list) => {
      if (!list) return undefined;
      const known = list.some(({ id }) => id === playlist.id);
      return known
        ? list.map((other) => (other.id === playlist.id ? playlist : other))
        : [playlist, ...list];
    });
    // A later edit is already showing, and this answer would undo it for a moment.
    const pending = client.isMutating({
      mutationKey: EDITS,
      predicate: ({ state }) => state.variables.id === playlist.id,
    });
    if (pending <= 1) client.setQueryData(playlists.playlistKey(playlist.id), playlist);
  }

  const { mutateAsync } = useMutation({
    mutationKey: EDITS,
    scope: { id: "playlists" },
    mutationFn: ({ call }) => call(),
    onSuccess: accept,
  });
  const send = (id, call) => mutateAsync({ id, call });

  /** Shows `changes` at once; if the server refuses, goes back and offers Retry. */
  function showAtOnce(id, changes, call) {
    const queryKey = playlists.playlistKey(id);
    const before = client.getQueryData(queryKey);
    client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, { ...before, ...changes });
    send(id, call).catch((error) => {
      client.setQueryData(queryKey, before);
      client.invalidateQueries({ queryKey });
      offerRetry(error, t, () => showAtOnce(id, changes, call));
    });
  }

  const itemsOf = (id) => client.getQueryData(playlists.playlistKey(id)).items;
  const without = (id, artworkId) => itemsOf(id).filter((item) => item.artworkId !== artworkId);

  return {
    create: (playlist) => send(null, () => playlists.createPlaylist(api, playlist)),
    rename: (id, name) => send(id, () => playlists.changePlaylist(api, id, { name })),
    add: (id, artworkId) => send(id, () => playlists.addToPlaylist(api, id, artworkId)),
    setStay: (id, stayMinutes) =>
      showAtOnce(id, { stayMinutes }, () => playlists.changePlaylist(api, id, { stayMinutes })),
    removeItem: (id, artworkId) =>
      showAtOnce(id, { items: without(id, artworkId) }, () =>
        playlists.removeFromPlaylist(api, id, artworkId),
      ),
    insertItem(id, item, index) {
      // An Undo toast can outlive its playlist.
      if (!client.getQueryData(playlists.playlistKey(id))) return;
      const items = without(id, item.artworkId);
      items.splice(index, 0, item);
      showAtOnce(id, { items }, () => playlists.addToPlaylist(api, id, item.artworkId, index));
    },
    async destroy(id) {
      await playlists.deletePlaylist(api, id);
      client.setQueryData(playlists.playlistsKey, (list) =>
        list?.filter((other) => other.id !== id),
      );
    },
  };
}
