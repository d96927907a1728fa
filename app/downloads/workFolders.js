const RECORD_VERSION = 1;

/**
 * An account's files: a folder for each work. The work's record lives there rather than in the
 * index, which keeps the index small enough to read before the first screen.
 */
export function createWorkFolders(files, userId) {
  const root = `downloads/${userId}`;
  const videoPath = (id) => `${root}/${id}/video.mp4`;
  const picturePath = (id) => `${root}/${id}/picture.jpg`;
  const recordPath = (id) => `${root}/${id}/work.json`;

  const readStored = (id) =>
    files
      .readText(recordPath(id))
      .then(JSON.parse)
      .catch(() => null);

  async function isWhole({ artworkId, localPath, bytes }) {
    if (!localPath) return true;
    const pictureBytes = await files.sizeOf(picturePath(artworkId));
    return pictureBytes > 0 && (await files.sizeOf(localPath)) === bytes;
  }

  return {
    videoPath,
    picturePath,
    isWhole,
    listIds: () => files.namesIn(root),
    remove: (id) => files.removeFolder(`${root}/${id}`),
    bytesReceived: (id) => files.sizeOf(videoPath(id)),

    writeRecord(artwork, blockHash) {
      const record = { version: RECORD_VERSION, artwork, blockHash };
      return files.writeText(recordPath(artwork.id), JSON.stringify(record));
    },

    /** The Artwork, or null if its file is gone or unreadable. */
    readRecord: async (id) => (await readStored(id))?.artwork ?? null,

    /** As `isWhole`, but reads every byte rather than trusting the length. */
    async isIntact(download) {
      if (!download.localPath) return true;
      if (!(await isWhole(download))) return false;
      const stored = await readStored(download.artworkId);
      return (await files.blockHashOf(download.localPath)) === stored?.blockHash;
    },

    async urisOf({ artworkId, localPath }) {
      if (!localPath) return { uri: null, pictureUri: null };
      return {
        uri: await files.uriOf(localPath),
        pictureUri: await files.uriOf(picturePath(artworkId)),
      };
    },
  };
}
