// Draws the sample films into media/ and lists them in works.json. Needs FFmpeg.
//   node dev/catalogue/render.js [FILM...]
//   node dev/catalogue/render.js --stills FOLDER [FILM...]    one picture each, to judge first
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { parseArgs } from "node:util";
import { completeFolder } from "../../server/importing/completeFolder.js";
import { mp4Output, PREVIEW, WALL } from "../../server/importing/renditions.js";
import { createProjector, FILM_NAMES, loadFilm } from "./projector.js";
import { record, SAMPLE_RATE } from "./sound.js";

const FPS = 24;
// Leaner than an import, because these files live in the repository.
const QUALITY = { maxMbps: 0.9, kbps: 48, keyframeSeconds: 13 };
const preview = { ...PREVIEW, crf: 32, maxMbps: 0.15, kbps: 32 };
const WORKS_FILE = join(import.meta.dirname, "works.json");

function* framesOf(film) {
  const project = createProjector(film);
  const count = film.seconds * FPS;
  for (let frame = 0; frame < count; frame++) yield Buffer.from(project(frame / count).data());
}

async function encode(film, folder) {
  const { width, height } = film.size;
  const soundFile = join(folder, "sound.raw");
  if (film.sound) await writeFile(soundFile, record(film.sound, film.seconds));
  const args = [
    ["-v", "error", "-y"],
    ["-f", "rawvideo", "-pix_fmt", "rgba", "-s", `${width}x${height}`, "-r", FPS, "-i", "pipe:0"],
    film.sound ? ["-f", "f32le", "-ar", SAMPLE_RATE, "-ac", 2, "-i", soundFile] : [],
    ["-vf", "scale=out_color_matrix=bt709:out_range=tv,format=yuv420p"],
    mp4Output(join(folder, WALL.name), { ...QUALITY, crf: film.crf }),
  ];
  const encoder = spawn("ffmpeg", args.flat(Infinity), { stdio: ["pipe", "inherit", "inherit"] });
  const [[status]] = await Promise.all([
    once(encoder, "close"),
    pipeline(framesOf(film), encoder.stdin),
  ]);
  await rm(soundFile, { force: true });
  if (status !== 0) throw new Error(`FFmpeg could not encode ${film.title}.`);
}

function list(work) {
  const { mediaKey } = work.manifest;
  const others = JSON.parse(readFileSync(WORKS_FILE)).filter(
    ({ manifest }) => manifest.mediaKey !== mediaKey,
  );
  const works = [...others, work].sort((a, b) =>
    a.manifest.mediaKey.localeCompare(b.manifest.mediaKey),
  );
  writeFileSync(WORKS_FILE, `${JSON.stringify(works, null, 2)}\n`);
}

async function render(mediaKey, film) {
  const folder = join(import.meta.dirname, "media", mediaKey);
  await mkdir(folder, { recursive: true });
  await encode(film, folder);
  const { title, artist, description, lang, tier } = film;
  const manifest = { mediaKey, ...(await completeFolder({ folder, preview })) };
  list({ title, artist, description, lang, tier, manifest });
}

async function drawStill(name, film, folder) {
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${name}.jpg`), await createProjector(film)(1 / 3).encode("jpeg"));
}

const { values, positionals } = parseArgs({
  options: { stills: { type: "string" } },
  allowPositionals: true,
});
for (const name of positionals.length ? positionals : FILM_NAMES) {
  const film = await loadFilm(name);
  await (values.stills ? drawStill(name, film, values.stills) : render(name, film));
  console.log(`${name}: ${film.title}`);
}
