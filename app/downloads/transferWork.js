import { missingSpace } from "../../core/downloads.js";
import { checkAccess, fetchDownloadable } from "../api/downloads";

// The most that is ever held in memory, and the most that an interruption can cost.
export const PIECE_BYTES = 4 * 1024 * 1024;

/** A failure with a name that the Downloads screen can explain. */
class DownloadProblem extends Error {
  constructor(problem) {
    super(`The download stopped: ${problem}`);
    this.problem = problem;
  }
}

async function requireSpace(files, bytes) {
  if (missingSpace(bytes, await files.freeBytes())) throw new DownloadProblem("noSpace");
}

/** The file's own length says where to go on from, so there is nothing else to keep in step. */
async function fetchVideo({ files, folders }, { artwork, media, signal, onProgress }) {
  const path = folders.videoPath(artwork.id);
  for (let start = await files.sizeOf(path); start < media.bytes; start += PIECE_BYTES) {
    await requireSpace(files, media.bytes - start);
    await files.appendRange({
      url: media.url,
      path,
      start,
      length: Math.min(PIECE_BYTES, media.bytes - start),
      signal,
      onProgress: (bytes) => onProgress(start + bytes),
    });
  }
  if ((await files.blockHashOf(path)) !== media.blockHash) {
    await folders.remove(artwork.id);
    await folders.writeRecord(artwork);
    throw new DownloadProblem("damaged");
  }
  return { localPath: path, bytes: media.bytes };
}

/** One try at fetching what a queued work still lacks. Resolves only when it is verified whole. */
export async function transferWork(context, { entry, signal, onProgress }) {
  const { api, files, folders } = context;
  const { artworkId } = entry;
  const received = await folders.bytesReceived(artworkId);
  onProgress(received);
  await requireSpace(files, entry.bytes - received);

  const { artwork, media } = await fetchDownloadable(api, artworkId, signal).catch((error) => {
    throw [403, 404].includes(error.status) ? new DownloadProblem("locked") : error;
  });
  let video = { localPath: null, bytes: 0 };
  if (artwork.type === "video") {
    video = await fetchVideo(context, { artwork, media, signal, onProgress });
    await files.download({ url: artwork.posterUrl, path: folders.picturePath(artworkId), signal });
  }
  await folders.writeRecord(artwork, media.blockHash);

  const { lockedIds, ...dates } = await checkAccess(api, [artworkId], signal);
  if (lockedIds.length > 0) throw new DownloadProblem("locked");
  return {
    artwork,
    download: { artworkId, ...video, downloadedAt: dates.accessCheckedAt, ...dates },
  };
}
