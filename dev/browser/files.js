import { blockHash } from "../../core/blockHash.js";

// The phone's storage, on OPFS. Appending there copies the whole file each time, so a file is kept
// as a folder of pieces, each named by its offset.
const urls = new Map();

async function folderAt(path, { create = false } = {}) {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split("/")) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

const ifMissing = (value) => (error) => {
  if (error.name === "NotFoundError") return value;
  throw error;
};

async function blobAt(path) {
  const handles = await Array.fromAsync((await folderAt(path)).values());
  const pieces = handles.filter(({ name }) => /^\d+$/.test(name)).sort((a, b) => a.name - b.name);
  return new Blob(await Promise.all(pieces.map((piece) => piece.getFile())));
}

async function writePiece(path, offset, content) {
  URL.revokeObjectURL(urls.get(path));
  urls.delete(path);
  const folder = await folderAt(path, { create: true });
  const piece = await (await folder.getFileHandle(offset, { create: true })).createWritable();
  await piece.write(content);
  await piece.close();
}

async function fetchBlob(url, options) {
  const response = await fetch(url, { cache: "no-store", ...options });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response.blob();
}

export const files = {
  // Browsers offer OPFS only to secure pages, which the app opened over a LAN is not.
  supported: Boolean(navigator.storage),

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  async uriOf(path) {
    if (!urls.has(path)) urls.set(path, URL.createObjectURL(await blobAt(path)));
    return urls.get(path);
  },

  sizeOf: (path) => blobAt(path).then(({ size }) => size, ifMissing(0)),
  readText: async (path) => (await blobAt(path)).text(),
  writeText: (path, text) => writePiece(path, 0, text),
  download: async ({ url, path, signal }) => writePiece(path, 0, await fetchBlob(url, { signal })),

  async appendRange({ url, path, start, length, signal, onProgress }) {
    const headers = { Range: `bytes=${start}-${start + length - 1}` };
    const piece = await fetchBlob(url, { headers, signal });
    if (piece.size !== length) throw new Error("The answer is not the range that was asked for.");
    await writePiece(path, start, piece);
    onProgress(length);
  },

  async blockHashOf(path) {
    const blob = await blobAt(path);
    return blockHash({
      size: blob.size,
      read: (offset, length) => blob.slice(offset, offset + length).arrayBuffer(),
      sha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
    });
  },

  namesIn: (path) => folderAt(path).then((folder) => Array.fromAsync(folder.keys()), ifMissing([])),

  async removeFolder(path) {
    const [, parent, name] = /(.+)\/(.+)/.exec(path);
    await folderAt(parent)
      .then((folder) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing());
  },
};
