import { spawn } from "node:child_process";
import { constants, getPriority, setPriority } from "node:os";
import { resolve } from "node:path";
import { createInterface } from "node:readline";

// Self-contained formats only. Playlists (HLS, DASH, concat) name other files and addresses,
// which FFmpeg would open on an uploader's behalf.
const CONTAINERS = "mov,matroska,avi,mxf,mpegts,mpeg,ogg,asf,flv,dv,gif,apng,yuv4mpegpipe";
const LOG_TAIL_CHARACTERS = 4000;
// Converting gives way to the server that it shares a machine with.
const NICENESS = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);

export const MAX_PIXELS = 8192 * 8192;

export class ToolFailure extends Error {
  constructor(tool, { log, killedBy }) {
    super(`${tool} failed: ${killedBy ?? log.trim().split("\n").at(-1)}`);
    this.log = log;
    this.killedBy = killedBy;
  }
}

/** A path that FFmpeg cannot mistake for an option or an address. */
export const asFile = (path) => `file:${resolve(path)}`;

/** Arguments that open this one file and nothing that it refers to. */
export function input(file) {
  return [
    ["-protocol_whitelist", "file"],
    ["-format_whitelist", CONTAINERS],
    ["-max_pixels", MAX_PIXELS],
    ["-i", asFile(file)],
  ];
}

function run(tool, args, { signal, onLine }) {
  return new Promise((done, fail) => {
    const child = spawn(tool, args.flat(Infinity).map(String), {
      stdio: ["ignore", "pipe", "pipe"],
      signal,
      killSignal: "SIGKILL",
    });
    if (child.pid) setPriority(child.pid, NICENESS);
    let log = "";
    let failure;
    child.stderr.on("data", (text) => (log = (log + text).slice(-LOG_TAIL_CHARACTERS)));
    createInterface({ input: child.stdout }).on("line", onLine);
    child.on("error", (error) => {
      const missing = error.code === "ENOENT";
      failure = missing ? new Error(`Importing needs FFmpeg, and ${tool} was not found.`) : error;
    });
    // Settling only once the process is gone lets the caller remove what it was writing.
    child.on("close", (status, killedBy) => {
      if (status === 0 && !failure) done(log);
      else fail(failure ?? new ToolFailure(tool, { log, killedBy }));
    });
  });
}

/** Runs FFmpeg with arguments nested to any depth, and resolves to the errors that it survived. */
export function ffmpeg(args, { signal, onSeconds } = {}) {
  return run("ffmpeg", ["-v", "error", "-nostdin", "-y", "-progress", "pipe:1", args], {
    signal,
    onLine(line) {
      const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
      if (microseconds) onSeconds?.(microseconds / 1e6);
    },
  });
}

export async function ffprobe(file, { signal } = {}) {
  const lines = [];
  const args = ["-v", "warning", "-of", "json", "-show_format", "-show_streams", input(file)];
  const log = await run("ffprobe", args, { signal, onLine: (line) => lines.push(line) });
  return { ...JSON.parse(lines.join("")), log };
}
