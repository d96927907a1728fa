import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useState } from "react";
import { changePlayer, playerKey, playerQuery, playersQuery } from "../api/players";
import { useServices } from "../context/ServicesContext";
import { keepPlayer } from "../services/screenCache";
import { useDebounced } from "./useDebounced";
import { useInSight } from "./useInSight";

const FOUND_WITHOUT_SEARCH = 8;

const playersOfPages = ({ pages }) => pages.flatMap(({ items }) => items);

/** Screens as one growing list. `filter` may hold `q` and `groupId`. */
export function usePlayers(filter) {
  const query = useInfiniteQuery({
    ...playersQuery(useServices().api, filter),
    select: playersOfPages,
    placeholderData: keepPreviousData,
    subscribed: useInSight(),
  });
  const { data, hasNextPage, fetchNextPage } = query;

  async function loadMore() {
    if (!hasNextPage) return;
    const after = await fetchNextPage({ cancelRefetch: false });
    // A refresh was under way, and answered in its place.
    if (after.isSuccess && after.data.length === data.length)
      fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadMore };
}

/** The list of screens with its search box, which is offered once there are many. */
export function usePlayerSearch() {
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim()) || undefined;
  const { query, loadMore } = usePlayers({ q });
  const searching = Boolean(typed || q || query.isPlaceholderData);
  const offered = searching || query.data?.length > FOUND_WITHOUT_SEARCH;
  return { query, loadMore, q, field: offered ? { value: typed, onChangeText: setTyped } : null };
}

export function usePlayer(id) {
  return useQuery({
    ...playerQuery(useServices().api, id),
    enabled: Boolean(id),
    subscribed: useInSight(),
  });
}

export function useChangePlayer(id) {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationKey: playerKey(id),
    scope: { id },
    mutationFn: (changes) => changePlayer(api, id, changes),
    onSuccess: (player) => keepPlayer(client, player),
  });
}
