import { MINUTE, SECOND } from "../../core/clock.js";

const FIRST_RETRY_MS = 5 * SECOND;
const AUDIT_EVERY_MS = 10 * MINUTE;

const isVideo = (artwork) => artwork.type === "video";
const isWhole = (file) => file.blob.size === file.bytes;
const bytesOf = (files) => files.reduce((sum, file) => sum + file.bytes, 0);

/**
 * Keeps the works that the wall needs in `files`, which names each by its SHA-256 and takes only
 * what matches it. One download runs at a time, the soonest needed first.
 */
export async function openLibrary({ files, api, clock }) {
  let held = new Map();
  let wanted = [];
  let download = null;
  let work = Promise.resolve();
  let cancelTimer = () => {};
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;
  const failed = new Set();
  const tooLarge = new Set();
  const verified = new Set();

  const holds = (artwork) => !isVideo(artwork) || held.has(artwork.sha256);
  const inTurn = (task) => (work = work.then(task).catch(console.warn));

  async function drop(file) {
    held.delete(file.sha256);
    await files.remove(file);
  }

  async function audit() {
    const found = await files.list();
    held = new Map(found.filter(isWhole).map((file) => [file.sha256, file]));
    verified.clear();
    await Promise.all(found.filter((file) => !isWhole(file)).map(files.remove));
  }

  /** Drops what is no longer needed, oldest first, then what is needed later than `artwork`. */
  async function makeRoom(artwork, bytes) {
    if (bytes <= 0) return false;
    const order = wanted.map(({ sha256 }) => sha256);
    const needed = new Set(order);
    const unneeded = [...held.values()].filter((file) => !needed.has(file.sha256));
    const neededLater = order.slice(order.lastIndexOf(artwork.sha256) + 1).reverse();
    const all = [...unneeded, ...neededLater.flatMap((sha256) => held.get(sha256) ?? [])];
    let freed = 0;
    for (const file of bytesOf(all) >= bytes ? all : unneeded) {
      if (freed >= bytes) break;
      await drop(file);
      freed += file.bytes;
    }
    return freed > 0;
  }

  async function store(artwork) {
    const { id, sha256, bytes } = artwork;
    const cancel = new AbortController();
    download = { artworkId: id, share: 0, cancel };
    const onProgress = (received) => (download.share = Math.floor((100 * received) / bytes) / 100);
    try {
      const { url } = await api.mediaLink(id);
      await makeRoom(artwork, bytes - (await files.freeBytes()));
      held.set(sha256, await files.save({ url, sha256, bytes }, onProgress, cancel.signal));
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      // Browsers blur their figure for free space, so a refused write has the last word.
      if (error.name !== "QuotaExceededError") failed.add(sha256);
      else if (!(await makeRoom(artwork, bytes))) tooLarge.add(sha256);
    } finally {
      download = null;
    }
  }

  const isMissing = (artwork) =>
    !holds(artwork) && !failed.has(artwork.sha256) && !tooLarge.has(artwork.sha256);

  async function fill() {
    failed.clear();
    while (!stopped && wanted.some(isMissing)) await store(wanted.find(isMissing));
    cancelTimer();
    if (stopped) return;
    cancelTimer = clock.after(failed.size > 0 ? retryMs : AUDIT_EVERY_MS, recheck);
    if (failed.size > 0) retryMs = Math.min(2 * retryMs, AUDIT_EVERY_MS);
  }

  function recheck() {
    inTurn(audit);
    return inTurn(fill);
  }

  await inTurn(audit);

  return {
    holds,
    recheck,
    fileOf: (artwork) => held.get(artwork.sha256)?.blob,

    want(artworks) {
      const ids = new Set(artworks.map(({ id }) => id));
      if (wanted.some(({ id }, rank) => id !== artworks[rank]?.id)) tooLarge.clear();
      if (download && !ids.has(download.artworkId)) download.cancel.abort();
      wanted = artworks;
      return inTurn(fill);
    },

    /** For a file that would not play. The fault may be the decoder's, so its bytes decide. */
    async verify({ sha256 }) {
      const file = held.get(sha256);
      if (!file || verified.has(sha256)) return;
      verified.add(sha256);
      if (await files.isIntact(file)) return;
      await drop(file);
      await inTurn(fill);
    },

    clear() {
      wanted = [];
      download?.cancel.abort();
      return inTurn(() => Promise.all([...held.values()].map(drop)));
    },

    report: () => ({
      artworkIds: wanted
        .filter(holds)
        .map(({ id }) => id)
        .sort(),
      current: download && { artworkId: download.artworkId, share: download.share },
      full: tooLarge.size > 0,
      usedBytes: bytesOf([...held.values()]),
    }),

    stop() {
      stopped = true;
      cancelTimer();
      download?.cancel.abort();
      return work;
    },
  };
}
