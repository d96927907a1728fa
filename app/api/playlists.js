import { KEPT } from "../services/serverData";
import { allPages } from "./allPages";

const pathOf = (id) => `/playlists/${encodeURIComponent(id)}`;

export const playlistsKey = [KEPT, "playlists"];
export const playlistKey = (id) => [KEPT, "playlist", id];

export const playlistsQuery = (api) => ({
  queryKey: playlistsKey,
  queryFn: () => allPages(api, "/playlists"),
});
export const playlistQuery = (api, id) => ({
  queryKey: playlistKey(id),
  queryFn: () => api.get(pathOf(id)),
});

export const createPlaylist = (api, playlist) => api.post("/playlists", playlist);
export const changePlaylist = (api, id, changes) => api.patch(pathOf(id), changes);
export const deletePlaylist = (api, id) => api.delete(pathOf(id));
export const addToPlaylist = (api, id, artworkId, position) =>
  api.post(`${pathOf(id)}/items`, { artworkId, position });
export const removeFromPlaylist = (api, id, artworkId) =>
  api.delete(`${pathOf(id)}/items/${artworkId}`);
