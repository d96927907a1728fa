import { useQuery } from "@tanstack/react-query";
import { playlistQuery, playlistsQuery } from "../api/playlists";
import { useServices } from "../context/ServicesContext";

export function usePlaylists() {
  return useQuery(playlistsQuery(useServices().api));
}

export function usePlaylist(id) {
  return useQuery({ ...playlistQuery(useServices().api, id), enabled: Boolean(id) });
}
