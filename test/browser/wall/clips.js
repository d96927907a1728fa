import { execFileSync } from "node:child_process";
import { join } from "node:path";

const DISC = "format=gray,geq=lum='if(lt(hypot(X-W/2+0.5,Y-H/2+0.5),40),255,128)'";

// Tiny films whose every pixel is known. Run this file to draw them again.
const CLIPS = {
  white: { colour: "white", seconds: 1.5 },
  snow: { colour: "snow", seconds: 1.5 },
  red: { colour: "red", seconds: 60 },
  green: { colour: "green", seconds: 60 },
  blue: { colour: "blue", seconds: 60 },
  tone: { colour: "orange", seconds: 5, hasAudio: true },
  disc: { colour: "gray", seconds: 5, width: 240, height: 320, filter: DISC },
};

/** What `make.artwork` needs to make a work of the named clip. */
export function clip(name) {
  const { seconds, width = 160, height = 90, hasAudio = false } = CLIPS[name];
  const file = join(import.meta.dirname, "clips", `${name}.mp4`);
  return { file, durationMs: seconds * 1000, width, height, hasAudio };
}

function draw(name) {
  const { colour, seconds, filter = "null" } = CLIPS[name];
  const { file, width, height, hasAudio } = clip(name);
  const options = [
    ["-y", "-v", "error"],
    ["-f", "lavfi", "-i", `color=${colour}:size=${width}x${height}:rate=10,${filter}`],
    hasAudio ? ["-f", "lavfi", "-i", "sine", "-b:a", "12k"] : [],
    ["-t", `${seconds}`, "-g", "20", "-pix_fmt", "yuv420p", "-movflags", "+faststart", file],
  ];
  execFileSync("ffmpeg", options.flat());
}

if (process.argv[1] === import.meta.filename) Object.keys(CLIPS).forEach(draw);
