import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { launchChromium } from "../harness/chromium.js";

const [WIDTH, HEIGHT] = [320, 240];

/** A Chromium, closed after `test`, whose fake camera points at `picture`. */
export async function browserFilming(test, picture) {
  const light = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "white" })
    .extractChannel("green")
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const noColour = Buffer.alloc(light.length / 2, 128);

  const folder = await mkdtemp(join(tmpdir(), "oriel-camera-"));
  const film = join(folder, "view.y4m");
  await writeFile(film, Buffer.concat([header, light, noColour]));

  const browser = await launchChromium({
    args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${film}`],
  });
  test.after(() => browser.close().then(() => rm(folder, { recursive: true })));
  return browser;
}

/** Runs in the page: counts in `window.sightings` the frames that the scanner reads. */
export function countSightings() {
  const capture = window.createImageBitmap;
  window.sightings = 0;
  window.createImageBitmap = (...source) => {
    window.sightings += 1;
    return capture(...source);
  };
}
