import { useGroup } from "../../hooks/useGroups";
import { usePlayer } from "../../hooks/usePlayers";
import { usePlaylists } from "../../hooks/usePlaylists";
import { useSchedules } from "../../hooks/useSchedules";
import { phoneZone } from "./scheduleWords";

// The screen's own zone, unless all that is scheduled keeps to another.
function zoneInView(target, entries) {
  const zones = new Set(entries.map(({ tz }) => tz));
  if (zones.size === 1) return entries[0].tz;
  return (target.previews ?? [target]).find(({ tz }) => tz)?.tz ?? phoneZone();
}

/**
 * All that the schedule screens show of a screen or group, as one query of
 * `{ name, groupName, tz, entries, groupEntries, playlists }`. Entries carry their `playlist`.
 */
export function useTimetable({ targetType, targetId }) {
  const ofGroup = targetType === "group";
  const player = usePlayer(ofGroup ? null : targetId);
  const group = useGroup(ofGroup ? targetId : null);
  const groupId = player.data?.groupId;
  const own = useSchedules({ targetType, targetId });
  const inherited = useSchedules(
    { targetType: "group", targetId: groupId },
    { enabled: Boolean(groupId) },
  );
  const playlists = usePlaylists();

  const target = ofGroup ? group : player;
  const needed = [target, own, playlists, ...(groupId ? [inherited] : [])];
  const unready = needed.find(({ data, error }) => data === undefined || error?.status === 404);
  if (unready) {
    const { error, isFetching, refetch } = unready;
    return { error, isFetching, refetch };
  }

  const withPlaylists = (entries) =>
    entries
      .map((entry) => ({
        ...entry,
        playlist: playlists.data.find(({ id }) => id === entry.playlistId),
      }))
      .sort((one, other) => one.start.localeCompare(other.start));
  const entries = withPlaylists(own.data);
  const groupEntries = withPlaylists(groupId ? inherited.data : []);

  return {
    data: {
      name: target.data.name,
      groupName: target.data.groupName,
      tz: zoneInView(target.data, [...entries, ...groupEntries]),
      entries,
      groupEntries,
      playlists: playlists.data,
    },
  };
}
