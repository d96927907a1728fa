import { playsOnPhone } from "../../core/access.js";
import { useAccount } from "../context/AccountContext";
import { useDownloadActivity, useShelf } from "./useDownloads";
import { useNow } from "./useNow";

export const totalBytes = (records) => records.reduce((sum, { bytes }) => sum + bytes, 0);

/** How many bytes of these queue entries are on the phone already. */
export function useBytesReceived(entries) {
  return useDownloadActivity(({ received }) =>
    entries.reduce((sum, { artworkId }) => sum + (received[artworkId] ?? 0), 0),
  );
}

/** Sorts works into those `stored`, `queued`, `locked`, and `wanted`: the ones left to download. */
export function useDownloadPlan(artworks) {
  const account = useAccount();
  const now = useNow();
  const { index, queue } = useShelf();
  const entries = new Map(queue.map((entry) => [entry.artworkId, entry]));

  const plan = { stored: [], queued: [], wanted: [], locked: [] };
  for (const artwork of artworks) {
    if (index[artwork.id]) plan.stored.push(index[artwork.id]);
    else if (entries.has(artwork.id)) plan.queued.push(entries.get(artwork.id));
    else if (playsOnPhone(account, artwork, now)) plan.wanted.push(artwork);
    else plan.locked.push(artwork);
  }
  return plan;
}
