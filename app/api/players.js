import { allPages } from "./allPages";

const PAGE_SIZE = 100;

const pathOf = (id) => `/players/${encodeURIComponent(id)}`;

export const playersKey = ["players"];
export const playerListsKey = ["players", "list"];
export const playerKey = (id) => ["players", "one", id];

export const playersQuery = (api, filter) => ({
  queryKey: [...playerListsKey, filter],
  queryFn: ({ pageParam }) =>
    api.get("/players", { params: { ...filter, cursor: pageParam, limit: PAGE_SIZE } }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

export const playerQuery = (api, id) => ({
  queryKey: playerKey(id),
  queryFn: () => api.get(pathOf(id)),
});

export async function playersWithIds(api, ids) {
  const players = [];
  for (let from = 0; from < ids.length; from += PAGE_SIZE) {
    const some = ids.slice(from, from + PAGE_SIZE).join(",");
    players.push(...(await allPages(api, "/players", { ids: some })));
  }
  return players;
}

export const allPlayers = (api, filter) => allPages(api, "/players", filter);
export const pairPlayer = (api, code) => api.post("/pairing", { code });
export const changePlayer = (api, id, changes) => api.patch(pathOf(id), changes);
export const unpairPlayer = (api, id, headers) => api.delete(pathOf(id), { headers });
