import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { playlistKey, playlistQuery, playlistsQuery } from "../api/playlists";
import { useServices } from "../context/ServicesContext";

const FETCHED_AHEAD = 40;

/** Fetches the works of listed playlists ahead, so that each opens at once, and offline. */
export function usePlaylistsKeptWhole({ enabled }) {
  const { api } = useServices();
  const { data: playlists } = useQuery({ ...playlistsQuery(api), enabled });
  const client = useQueryClient();

  useEffect(() => {
    if (!playlists) return;
    const listed = new Set(playlists.map(({ id }) => id));
    client.removeQueries({
      queryKey: playlistKey().slice(0, -1),
      type: "inactive",
      predicate: ({ queryKey }) => !listed.has(queryKey.at(-1)),
    });

    let wanted = true;
    async function fetchChanged() {
      for (const { id, updatedAt } of playlists.slice(0, FETCHED_AHEAD)) {
        const changed = client.getQueryData(playlistKey(id))?.updatedAt !== updatedAt;
        const editing = client.isMutating() > 0;
        if (wanted && changed && !editing)
          await client.prefetchQuery({ ...playlistQuery(api, id), staleTime: 0 });
      }
    }
    fetchChanged();
    return () => {
      wanted = false;
    };
  }, [api, client, playlists]);
}
