// Keeps the cached screens, groups and schedules true to the server.
import { DEVICE_ADMIN } from "../api/deviceAdmin";
import { groupsKey } from "../api/groups";
import { playerKey, playerListsKey, playersKey, playersWithIds } from "../api/players";
import { schedulesKey } from "../api/schedules";

/** Fetches again whatever is in sight, and marks the rest for when it next is. */
export function refreshScreens(client) {
  const keys = [playersKey, groupsKey, schedulesKey, DEVICE_ADMIN];
  return Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
}

/** Waits for the screens that are on their way, whose answers would overwrite newer ones. */
export function screensArrived(client) {
  const fetching = client
    .getQueryCache()
    .findAll({ queryKey: playersKey, fetchStatus: "fetching" });
  return Promise.allSettled(fetching.map(({ promise }) => promise));
}

// A venue's screens change works all the time, so only the rows that changed are fetched.
async function refreshRows(client, api, changed) {
  client.invalidateQueries({ queryKey: playerListsKey, type: "inactive", refetchType: "none" });

  const inSight = { queryKey: playerListsKey, type: "active" };
  const listed = client
    .getQueriesData(inSight)
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items.map(({ id }) => id))
    .filter((id) => changed.has(id));
  if (listed.length === 0) return;

  const rows = await playersWithIds(api, [...new Set(listed)]);
  const fresh = new Map(rows.map((row) => [row.id, row]));
  const refreshed = (page) => ({
    ...page,
    items: page.items.map((row) => fresh.get(row.id) ?? row),
  });
  await screensArrived(client);
  client.setQueriesData(inSight, (list) => list && { ...list, pages: list.pages.map(refreshed) });
}

export function refreshPlayers(client, api, playerIds) {
  const changed = new Set(playerIds);
  const hasChangedMember = (group) => group?.playerIds.some((id) => changed.has(id));
  const isOfChangedPlayer = ({ queryKey }) => queryKey.some((part) => changed.has(part));

  return Promise.all([
    refreshRows(client, api, changed),
    client.invalidateQueries({ predicate: isOfChangedPlayer }),
    client.invalidateQueries({
      queryKey: groupsKey,
      predicate: ({ state }) => [state.data].flat().some(hasChangedMember),
    }),
  ]);
}

/** Takes a screen as the server just answered it. */
export function keepPlayer(client, player) {
  client.setQueryData(playerKey(player.id), player);
  client.invalidateQueries({ queryKey: playerListsKey });
}
