import { playsOnPhone } from "../../core/access.js";
import { DAY, SECOND } from "../../core/clock.js";
import { endsSoon, MAX_DOWNLOADS } from "../../core/downloads.js";
import { onForeground } from "../utils/onForeground";
import { showToast } from "../utils/showToast";
import { forEachInBatches } from "./forEachInBatches";
import { createInspection } from "./inspection";
import { createQueue } from "./queue";
import { startRenewal } from "./renewal";
import { createShelf } from "./shelf";
import { createWorkFolders } from "./workFolders";

// Long enough for the first screen to draw and for a renewal to be answered.
const UPKEEP_DELAY_MS = 4 * SECOND;

/** One account's downloads. Nothing here can reach another account's records or files. */
export function createAccountDownloads(services, store, userId) {
  const { clock, crashes, files, language, session, time } = services;
  const shelf = createShelf(store, userId);
  const folders = createWorkFolders(files, userId);
  const context = { ...services, store, shelf, folders };
  const queue = createQueue(context);
  const inspection = createInspection(context);

  // `add` and `reconcile` are serialized, so that a directory being created is never deleted.
  let lastTurn = Promise.resolve();
  const inTurn = (action) => (lastTurn = lastTurn.then(action, action));
  const checkAll = () => inspection.checkAll().catch(crashes.report);
  const removedIds = new Set();

  function reconcile() {
    return inTurn(async () => {
      await queue.quiet();
      await inspection.reconcileDirectories(removedIds);
    }).catch(crashes.report);
  }

  function remove(ids) {
    for (const id of ids) removedIds.add(id);
    shelf.drop(ids);
    return reconcile();
  }

  let lastUpkeep = -Infinity;
  function upkeep() {
    const now = time.now();
    if (now - lastUpkeep < DAY) return;
    lastUpkeep = now;
    const count = Object.values(shelf.read().index).filter((download) =>
      endsSoon(download, now),
    ).length;
    if (count > 0) showToast(language.i18n.t("downloads.endingSoon", { count }));
    checkAll().then(reconcile);
  }

  return {
    select: shelf.select,
    activity: shelf.activity,
    ids: shelf.ids,
    checkAll,
    open: (ids) => inspection.open(ids).catch(crashes.report),
    pause: (ids) => shelf.setStatus(ids, "paused"),
    resume: (ids) => shelf.setStatus(ids, "queued"),

    add: (artworks) =>
      inTurn(async () => {
        const held = shelf.ids();
        const { user } = session.store.getState();
        const newArtworks = artworks
          .filter((artwork) => !held.has(artwork.id) && playsOnPhone(user, artwork, time.now()))
          .slice(0, MAX_DOWNLOADS - held.size);
        await forEachInBatches(clock, newArtworks, folders.writeRecord);
        shelf.enqueue(newArtworks);
      }),

    remove,
    removeAll: async () => remove([...shelf.ids(), ...(await folders.listIds())]),

    /** For a stored file that would not play: its length, or its content, may have changed. */
    async recheck(id) {
      const download = shelf.read().index[id];
      if (download && !(await folders.isIntact(download))) await inspection.repair([download]);
    },

    start() {
      let cancelUpkeep = clock.after(UPKEEP_DELAY_MS, upkeep);
      const stops = [
        queue.start(),
        startRenewal(context),
        () => cancelUpkeep(),
        onForeground(() => {
          cancelUpkeep();
          cancelUpkeep = clock.after(UPKEEP_DELAY_MS, upkeep);
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
