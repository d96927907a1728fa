import { z } from "zod";

const MAX_PLAYLIST_NAME_LENGTH = 60;
export const MAX_PLAYLIST_ITEMS = 1000;
export const MAX_PLAYLISTS = 1000;
const MAX_STAY_MINUTES = 24 * 60;

const artworkId = z.guid().toLowerCase();

export const playlistName = z.string().trim().min(1).max(MAX_PLAYLIST_NAME_LENGTH);

export const playlistInput = z.object({
  name: playlistName,
  // A playlist holds a work once, at the place where it is first named.
  artworkIds: z
    .array(artworkId)
    .max(MAX_PLAYLIST_ITEMS)
    .overwrite((ids) => [...new Set(ids)])
    .optional(),
  stayMinutes: z.number().int().min(1).max(MAX_STAY_MINUTES).nullable().optional(),
});

export const playlistChanges = playlistInput.partial();
export const playlistItemInput = z.object({ artworkId, position: z.int().min(0).optional() });
