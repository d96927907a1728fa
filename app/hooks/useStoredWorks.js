import { useEffect } from "react";
import { accessOf } from "../../core/downloads.js";
import { useDownloadActivity, useDownloads, useShelf } from "./useDownloads";
import { useNow } from "./useNow";

/**
 * Null while any of these works is being read from disk. Then a function from an id to null, if no
 * whole copy is stored, or to `{ artwork, uri, access }`. `access` is "ok", "lapsed" or "withdrawn";
 * `uri` is null for a real-time piece, and for any work that may not play.
 */
export function useStoredWorks(ids) {
  const downloads = useDownloads();
  const index = useShelf((shelf) => shelf.index);
  const opened = useDownloadActivity((activity) => activity.opened);
  const now = useNow();

  const unread = ids.filter((id) => index[id] && !opened[id]);
  useEffect(() => {
    downloads.open(unread);
  }, [downloads, unread]);
  if (unread.length > 0) return null;

  return (id) => {
    if (!index[id] || !opened[id]) return null;
    const access = accessOf(index[id], now);
    return { artwork: opened[id].artwork, uri: access === "ok" ? opened[id].uri : null, access };
  };
}
