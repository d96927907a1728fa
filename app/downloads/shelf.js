import { createStore } from "zustand";

const EMPTY = { index: {}, queue: [] };

const without = (records, gone) =>
  Object.fromEntries(Object.entries(records).filter(([id]) => !gone.has(id)));

/**
 * One account's part of the downloads store, and every change that can be made to it.
 *
 * `index` holds a Download for each work that was verified whole: `{ artworkId, localPath, bytes,
 * downloadedAt, accessCheckedAt, viewingAccessUntil, withdrawn? }`. `queue` holds the rest, in order:
 * `{ artworkId, bytes, status: "queued" | "paused" | "failed", problem?, repair? }`.
 */
export function createShelf(store, userId) {
  const select = (state) => state.shelves[userId] ?? EMPTY;
  const read = () => select(store.getState());
  const change = (makeChanges) =>
    store.setState(({ shelves }) => ({
      shelves: { ...shelves, [userId]: { ...read(), ...makeChanges(read()) } },
    }));

  // What changes too often to store, or can be read again from the files.
  const activity = createStore(() => ({ activeId: null, received: {}, opened: {} }));
  const note = (field, values) =>
    activity.setState((state) => ({ [field]: { ...state[field], ...values } }));

  return {
    select,
    read,
    activity,
    noteReceived: (bytesById) => note("received", bytesById),
    noteOpened: (worksById) => note("opened", worksById),

    ids: () =>
      new Set([...Object.keys(read().index), ...read().queue.map((entry) => entry.artworkId)]),

    enqueue(artworks) {
      const entryFor = ({ id, downloadBytes }) => ({
        artworkId: id,
        bytes: downloadBytes,
        status: "queued",
      });
      change(({ queue }) => ({ queue: [...queue, ...artworks.map(entryFor)] }));
    },

    setStatus(ids, status, problem) {
      const chosen = new Set(ids);
      change(({ queue }) => ({
        queue: queue.map((entry) =>
          chosen.has(entry.artworkId) ? { ...entry, status, problem } : entry,
        ),
      }));
    },

    finish(download) {
      change(({ index, queue }) => ({
        index: { ...index, [download.artworkId]: download },
        queue: queue.filter((entry) => entry.artworkId !== download.artworkId),
      }));
    },

    /** Sends downloads whose files are no longer whole back to the queue. */
    requeue(downloads) {
      const stillThere = ({ artworkId, downloadedAt }) =>
        read().index[artworkId]?.downloadedAt === downloadedAt;
      const entries = downloads
        .filter(stillThere)
        .map(({ artworkId, bytes }) => ({ artworkId, bytes, status: "queued", repair: true }));
      if (entries.length === 0) return;
      change(({ index, queue }) => ({
        index: without(index, new Set(entries.map((entry) => entry.artworkId))),
        queue: [...queue, ...entries],
      }));
    },

    /** Takes in the server's answer about `ids`. A locked work keeps its file. */
    renew(ids, { lockedIds, ...dates }) {
      const locked = new Set(lockedIds);
      const index = { ...read().index };
      for (const id of ids.filter((asked) => asked in index)) {
        const { withdrawn, ...download } = index[id];
        index[id] = locked.has(id) ? { ...download, withdrawn: true } : { ...download, ...dates };
      }
      change(() => ({ index }));
    },

    drop(ids) {
      const gone = new Set(ids);
      change(({ index, queue }) => ({
        index: without(index, gone),
        queue: queue.filter((entry) => !gone.has(entry.artworkId)),
      }));
      activity.setState(({ received, opened }) => ({
        received: without(received, gone),
        opened: without(opened, gone),
      }));
    },
  };
}
