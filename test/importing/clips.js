import { execFile, spawnSync } from "node:child_process";
import { promisify } from "node:util";

const run = promisify(execFile);
const missing = spawnSync("ffmpeg", ["-version"]).error && !process.env.CI;

/** Options for a test that runs FFmpeg. Where CI is set, a missing FFmpeg fails the test instead. */
export const needsFfmpeg = { skip: missing ? "FFmpeg is not installed" : false };

/** Runs FFmpeg with a line of arguments, none of which has a space, and resolves to its output. */
export async function ffmpeg(line, ...rest) {
  const args = ["-v", "error", "-y", ...line.split(" "), ...rest];
  return (await run("ffmpeg", args, { encoding: "buffer" })).stdout;
}

export const RUST = [200, 60, 30];
export const SEA = [30, 110, 190];

/** Input arguments for a picture that is rust on the left and sea blue on the right. */
export function twoColours({ size = "96x54", seconds = 1, rate = 5 } = {}) {
  const right = "drawbox=x=iw/2:color=0x1e6ebe:thickness=fill";
  return `-f lavfi -i color=0xc83c1e:s=96x54:r=${rate}:d=${seconds},${right},scale=${size},format=rgb24,setsar=1`;
}

export async function inspect(file) {
  const { stdout } = await run("ffprobe", [
    "-v",
    "error",
    "-of",
    "json",
    "-show_format",
    "-show_streams",
    file,
  ]);
  const { streams, format } = JSON.parse(stdout);
  return { video: streams[0], audio: streams[1], seconds: Number(format.duration), text: stdout };
}

/** The colours in the corners of a file's first frame. */
export async function cornersOf(file) {
  const picture = "-frames:v 1 -vf format=gbrp,scale=4:4:flags=area -pix_fmt rgb24 -f rawvideo -";
  const pixels = await ffmpeg("-i", file, ...picture.split(" "));
  const at = (index) => [...pixels.subarray(index * 3, index * 3 + 3)];
  return { topLeft: at(0), topRight: at(3), bottomLeft: at(12) };
}
