// Left free, so that the screen's own records can always be written.
const RESERVE_BYTES = 4 * 1024 * 1024;

export const canStoreWorks = () => "caches" in window && "serviceWorker" in navigator;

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

/** Video files in Cache Storage, by SHA-256. Their blobs are handles to the disk, not bytes. */
export function openWorkFiles(cacheName) {
  const keyOf = (sha256) => `/display/works/${sha256}`;

  async function read(key) {
    const response = await caches.match(key, { cacheName });
    return {
      sha256: response.headers.get("X-Sha256"),
      bytes: Number(response.headers.get("X-Bytes")),
      // A file that the disk has lost reads as empty, and is then dropped as cut short.
      blob: await response.blob().catch(() => new Blob()),
    };
  }

  return {
    /** Oldest first. */
    async list() {
      const keys = await (await caches.open(cacheName)).keys();
      const files = await Promise.allSettled(keys.map(read));
      return files.flatMap((file) => file.value ?? []);
    },
    async save(file, onProgress, signal) {
      const key = keyOf(file.sha256);
      await inWorker({ task: "save", cacheName, key, ...file }, onProgress, signal);
      return read(key);
    },
    isIntact: (sha256) => inWorker({ task: "isIntact", cacheName, key: keyOf(sha256), sha256 }),
    remove: async (sha256) => (await caches.open(cacheName)).delete(keyOf(sha256)),
    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage - RESERVE_BYTES;
    },
  };
}
