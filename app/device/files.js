import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { blockHash } from "../../core/blockHash.js";

// Resolved at each use, because iOS moves the documents folder when the app is updated.
const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

function createdAt(path) {
  const file = fileAt(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

async function withHandle(file, mode, action) {
  const handle = file.open(mode);
  try {
    return await action(handle);
  } finally {
    handle.close();
  }
}

/** The phone's storage. Paths are relative to the documents folder. */
export const files = {
  supported: true,
  freeBytes: async () => Paths.availableDiskSpace,
  uriOf: async (path) => fileAt(path).uri,

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : 0;
  },

  readText: async (path) => fileAt(path).text(),
  writeText: async (path, text) => createdAt(path).write(text),

  async download({ url, path, signal }) {
    await File.downloadFileAsync(url, createdAt(path), { idempotent: true, signal });
  },

  /**
   * Adds one byte range of `url` to the end of a file. The system's own resuming will not do: iOS
   * offers it only after a deliberate pause, never after a kill, and it asks the old link again.
   */
  async appendRange({ url, path, start, length, signal, onProgress }) {
    const piece = await File.downloadFileAsync(url, new File(Paths.cache, "download.piece"), {
      headers: { Range: `bytes=${start}-${start + length - 1}` },
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      if (piece.size !== length) throw new Error("The answer is not the range that was asked for.");
      const bytes = await piece.bytes();
      await withHandle(createdAt(path), FileMode.Append, (handle) => handle.writeBytes(bytes));
    } finally {
      piece.delete();
    }
  },

  blockHashOf: (path) =>
    withHandle(fileAt(path), FileMode.ReadOnly, (handle) =>
      blockHash({
        size: handle.size,
        async read(_offset, length) {
          // readBytes and digest are synchronous, so yield to the event loop between blocks.
          await new Promise((resolve) => setTimeout(resolve));
          return handle.readBytes(length);
        },
        sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
      }),
    ),

  async namesIn(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },
};
