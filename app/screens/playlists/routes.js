import PlaylistDetail from "./PlaylistDetail";

export const playlistRoutes = [
  { name: "Playlist", component: PlaylistDetail, path: "playlists/:id" },
];
