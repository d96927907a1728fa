import { openFolder } from "./openFolder.js";

// Left free, so that the screen's own records can always be written.
const RESERVE_BYTES = 4 * 1024 * 1024;

export const canStoreWorks = () =>
  "FileSystemWritableFileStream" in window && "serviceWorker" in navigator;

function unlessGone(error) {
  if (error.name !== "NotFoundError") throw error;
}

/** Fetching and hashing happen in a worker, so that the picture never waits for them. */
function inWorker(job, onProgress, signal) {
  const worker = new Worker("/display/storageWorker.js");
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new Error("The download was cancelled"));
    if (signal?.aborted) cancel();
    signal?.addEventListener("abort", cancel);
    worker.onerror = () => reject(new Error("The storage worker did not start"));
    worker.onmessage = ({ data }) => {
      if ("received" in data) onProgress(data.received);
      else if ("error" in data) reject(Object.assign(new Error(), data.error));
      else resolve(data.result);
    };
    worker.postMessage(job);
  }).finally(() => worker.terminate());
}

async function read(handle) {
  const [sha256, bytes] = handle.name.split("-");
  return { name: handle.name, sha256, bytes: Number(bytes), blob: await handle.getFile() };
}

/**
 * Video files in the origin's private file system, each named by its SHA-256 and size. Cache
 * Storage would not do: it frees a deleted file's space only after a garbage collection.
 */
export function openWorkFiles(folderName) {
  const folder = () => openFolder(folderName);

  return {
    /** Oldest first. */
    async list() {
      const reading = [];
      for await (const handle of (await folder()).values())
        reading.push(read(handle).catch(() => []));
      const files = (await Promise.all(reading)).flat();
      return files.sort((one, other) => one.blob.lastModified - other.blob.lastModified);
    },
    async save({ url, sha256, bytes }, onProgress, signal) {
      const name = `${sha256}-${bytes}`;
      await inWorker({ task: "save", folderName, name, url, sha256, bytes }, onProgress, signal);
      return read(await (await folder()).getFileHandle(name));
    },
    isIntact: ({ name, sha256 }) => inWorker({ task: "isIntact", folderName, name, sha256 }),
    remove: async ({ name }) => (await folder()).removeEntry(name).catch(unlessGone),
    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage - RESERVE_BYTES;
    },
  };
}
