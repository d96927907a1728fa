import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { encode } from "blurhash";
import { describeFile } from "./describeFile.js";
import { asFile, ffmpeg, input } from "./ffmpeg.js";
import { fitWithin } from "./filters.js";
import { probeVideo } from "./probeVideo.js";
import { mp4Output, PREVIEW, WALL } from "./renditions.js";

const PREVIEW_SECONDS = 15;
const POSTER = { name: "poster.jpg", long: 1920, short: 1080 };
const THUMB = { name: "thumb.jpg", long: 960, short: 540 };
const PLACEHOLDER_SIDE = 32;

function writePreview({ source, folder, wall, signal }, preview) {
  // Always smaller than the work, so that the preview of a short, small work is not the work.
  const reduced = { width: wall.width * (2 / 3), height: wall.height * (2 / 3) };
  const { width, height } = fitWithin(reduced, PREVIEW);
  const picture = ["-t", PREVIEW_SECONDS, "-vf", `scale=${width}:${height},setsar=1`];
  const output = mp4Output(join(folder, PREVIEW.name), preview);
  return ffmpeg([input(source), picture, output], { signal });
}

/** Writes the poster and the thumbnail, and resolves to the blurhash of the same frame. */
async function writePictures({ source, folder, wall, signal }) {
  const jpeg = (picture) => {
    const { width, height } = fitWithin(wall, picture);
    return [
      ["-vf", `scale=${width}:${height}:flags=lanczos+accurate_rnd,format=gbrp,format=yuvj420p`],
      ["-frames:v", 1, "-q:v", 4, "-f", "mjpeg", asFile(join(folder, picture.name))],
    ];
  };
  const pixelsFile = join(folder, "placeholder.rgba");
  const pixels = [
    ["-vf", `scale=${PLACEHOLDER_SIDE}:${PLACEHOLDER_SIDE}:flags=area,format=rgba`],
    ["-frames:v", 1, "-f", "rawvideo", asFile(pixelsFile)],
  ];
  // A third of the way in is past any fade from black.
  const frame = ["-ss", (wall.pictureSeconds / 3).toFixed(3), input(source)];
  await ffmpeg([frame, jpeg(POSTER), jpeg(THUMB), pixels], { signal });

  const rgba = new Uint8ClampedArray(await readFile(pixelsFile));
  await rm(pixelsFile);
  return encode(rgba, PLACEHOLDER_SIDE, PLACEHOLDER_SIDE, 4, 4);
}

/** Adds the preview and pictures to a folder that holds a work's videos, and describes it all. */
export async function completeFolder({ folder, phoneName = WALL.name, preview = PREVIEW, signal }) {
  const wall = await probeVideo(join(folder, WALL.name), { signal });
  const job = { source: join(folder, phoneName), folder, wall, signal };
  await writePreview(job, preview);
  const placeholder = await writePictures(job);
  const wallFile = await describeFile(folder, WALL.name);
  return {
    durationMs: Math.round(wall.seconds * 1000),
    width: wall.width,
    height: wall.height,
    hasAudio: Boolean(wall.audio),
    placeholder,
    files: {
      wall: wallFile,
      phone: phoneName === WALL.name ? wallFile : await describeFile(folder, phoneName),
      preview: await describeFile(folder, PREVIEW.name),
    },
  };
}
