import { randomUUID } from "node:crypto";
import { mkdir, rename, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { completeFolder } from "./completeFolder.js";
import { ffmpeg, input, ToolFailure } from "./ffmpeg.js";
import { fitWithin, webSafeFilters } from "./filters.js";
import { ImportError } from "./ImportError.js";
import { MAX_SECONDS, probeVideo, SIGNS_OF_A_CUT } from "./probeVideo.js";
import { mp4Output, PHONE, WALL } from "./renditions.js";

const SIGNS_OF_DAMAGE = /corrupt|invalid data|error while decoding/i;
const SHORTFALL_SECONDS = 0.5;
// The rest of the progress bar belongs to the preview, the pictures and the checksums.
const ENCODING_SHARE = 0.95;

const remove = (folder) => rm(folder, { recursive: true, force: true });

function blameFile(error) {
  if (!(error instanceof ToolFailure) || error.killedBy) return error;
  if (/decoder .*not found/i.test(error.log)) return new ImportError("notVideo", { cause: error });
  const damaged = SIGNS_OF_A_CUT.test(error.log) || SIGNS_OF_DAMAGE.test(error.log);
  return damaged ? new ImportError("cutShort", { cause: error }) : error;
}

/** Decodes the source once into the wall's file and, above 1080p, the phone's. */
async function encodeRenditions({ file, source, folder, onSeconds, signal }) {
  const wall = fitWithin(source, WALL);
  const phone = fitWithin(wall, PHONE);
  const needsPhoneFile = phone.width < wall.width || phone.height < wall.height;
  const webSafe = `[0:${source.video.index}]${webSafeFilters(source.video, wall)}`;
  const graph = needsPhoneFile
    ? `${webSafe},split[wall][copy];[copy]scale=${phone.width}:${phone.height},setsar=1[phone]`
    : `${webSafe}[wall]`;
  const output = (label, rendition) => [
    ["-map", label, source.audio ? ["-map", `0:${source.audio.index}`] : []],
    // Bounds the work on a file whose header gives no length, or a false one.
    ["-t", MAX_SECONDS + 1],
    mp4Output(join(folder, rendition.name), rendition),
  ];
  const outputs = [output("[wall]", WALL), needsPhoneFile ? output("[phone]", PHONE) : []];
  const args = ["-xerror", input(file), "-filter_complex", graph, outputs];

  const log = await ffmpeg(args, { signal, onSeconds }).catch((error) => {
    throw blameFile(error);
  });
  if (SIGNS_OF_A_CUT.test(log)) throw new ImportError("cutShort");
  return needsPhoneFile ? PHONE.name : WALL.name;
}

/** FFmpeg ends happily where many a cut file does, so hold the result against the header. */
async function checkWhole({ source, folder, signal }) {
  const result = await probeVideo(join(folder, WALL.name), { signal });
  const shortfall = (source.pictureSeconds ?? 0) - result.pictureSeconds;
  if (shortfall > SHORTFALL_SECONDS + source.frameSeconds) throw new ImportError("cutShort");
  if (Number(result.video.nb_frames) < 2) throw new ImportError("still");
}

/**
 * Turns a delivered video into the folder `mediaDir/<mediaKey>` and resolves to its manifest.
 * `onProgress` gets a fraction from 0 to 1. It rejects with an ImportError when the file is at
 * fault, and leaves nothing behind on any failure. A job that may be killed and run again passes
 * the same `mediaKey` each time, so that the next run replaces what the last one left.
 */
export async function convertVideo({
  file,
  mediaDir,
  onProgress,
  signal,
  mediaKey = randomUUID(),
}) {
  const stats = await stat(file).catch(() => null);
  if (!stats) throw new ImportError("missing");
  if (!stats.isFile() || stats.size === 0) throw new ImportError("notVideo");
  const source = await probeVideo(file, { signal });
  if (source.video.nb_frames === "1") throw new ImportError("still");

  const onSeconds = (done) => {
    const total = source.seconds ?? done + 60;
    onProgress?.(Math.min(1, done / total) * ENCODING_SHARE);
  };
  const folder = join(mediaDir, `.converting-${mediaKey}`);
  await remove(folder);
  await mkdir(folder, { recursive: true });
  try {
    const phoneName = await encodeRenditions({ file, source, folder, onSeconds, signal });
    await checkWhole({ source, folder, signal });
    const manifest = await completeFolder({ folder, phoneName, signal });
    await remove(join(mediaDir, mediaKey));
    await rename(folder, join(mediaDir, mediaKey));
    onProgress?.(1);
    return { mediaKey, ...manifest };
  } finally {
    await remove(folder);
  }
}
