import { forEachInBatches } from "./forEachInBatches";

/** Reads works from their folders, and sends any that is no longer whole back to the queue. */
export function createInspection({ clock, shelf, folders }) {
  const opening = new Set();

  async function measure(entries) {
    const received = {};
    await forEachInBatches(clock, entries, async ({ artworkId }) => {
      received[artworkId] = await folders.bytesReceived(artworkId);
    });
    delete received[shelf.activity.getState().activeId];
    shelf.noteReceived(received);
  }

  /** Returns the file URIs of `download`, or null if a file is truncated, missing or unreadable. */
  async function getVerifiedUris(download) {
    try {
      return (await folders.isWhole(download)) ? await folders.urisOf(download) : null;
    } catch {
      return null;
    }
  }

  async function repair(downloads) {
    await measure(downloads);
    shelf.requeue(downloads);
  }

  return {
    repair,

    /** Puts each work's record and file addresses in `activity.opened`, unless they are there. */
    async open(ids) {
      const { opened } = shelf.activity.getState();
      const unread = ids.filter((id) => !opened[id] && !opening.has(id));
      if (unread.length === 0) return;
      unread.forEach((id) => opening.add(id));

      const works = {};
      const broken = [];
      await forEachInBatches(clock, unread, async (id) => {
        const download = shelf.read().index[id];
        works[id] = { artwork: await folders.readRecord(id) };
        if (!download) return;
        const uris = works[id].artwork && (await getVerifiedUris(download));
        if (uris) Object.assign(works[id], uris);
        else broken.push(download);
      }).finally(() => unread.forEach((id) => opening.delete(id)));

      await repair(broken);
      // A transfer that finished meanwhile knows better.
      shelf.noteOpened({ ...works, ...shelf.activity.getState().opened });
    },

    /** Holds every file's length against the index and the queue. */
    async checkAll() {
      await measure(shelf.read().queue);
      const broken = [];
      await forEachInBatches(clock, Object.values(shelf.read().index), async (download) => {
        if (!(await folders.isWhole(download))) broken.push(download);
      });
      await repair(broken);
    },

    /**
     * Deletes each unindexed directory that is in `removedIds` or has no record. Any other one lost
     * its index entry, and is queued again: a complete file is verified without a new download.
     */
    async reconcileDirectories(removedIds) {
      const indexedIds = shelf.ids();
      const unindexedIds = (await folders.listIds()).filter((id) => !indexedIds.has(id));
      const recovered = [];
      await forEachInBatches(clock, unindexedIds, async (id) => {
        const artwork = removedIds.has(id) ? null : await folders.readRecord(id);
        if (artwork) recovered.push(artwork);
        else await folders.remove(id);
      });
      if (recovered.length > 0) shelf.enqueue(recovered);
    },
  };
}
