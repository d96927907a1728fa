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

  // Adding and sweeping take turns, so that a sweep never deletes a folder that is being made.
  let lastTurn = Promise.resolve();
  const inTurn = (action) => (lastTurn = lastTurn.then(action, action));
  const sweep = () => inTurn(() => queue.quiet().then(inspection.sweep)).catch(crashes.report);
  const checkAll = () => inspection.checkAll().catch(crashes.report);

  let lastUpkeep = -Infinity;
  function upkeep() {
    const now = time.now();
    if (now - lastUpkeep < DAY) return;
    lastUpkeep = now;
    const count = Object.values(shelf.read().index).filter((download) =>
      endsSoon(download, now),
    ).length;
    if (count > 0) showToast(language.i18n.t("downloads.endingSoon", { count }));
    // If hydration failed, the index is empty in memory and `sweep` would delete every download.
    if (store.persist.hasHydrated()) checkAll().then(sweep);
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

    remove(ids) {
      shelf.drop(ids);
      return sweep();
    },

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
