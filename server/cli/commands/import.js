import { rm } from "node:fs/promises";
import { Presets, SingleBar } from "cli-progress";
import { convertVideo } from "../../importing/convertVideo.js";
import { addWork, checkArtist, defineWork } from "../workOptions.js";

const INTERRUPTS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** Converts behind a progress bar. Ctrl-C stops it by way of its own clean-up. */
async function convert(file, mediaDir) {
  const bar = new SingleBar(
    { format: "Converting {bar} {percentage}%", clearOnComplete: true },
    Presets.shades_classic,
  );
  const stopper = new AbortController();
  const stop = () => stopper.abort();
  for (const name of INTERRUPTS) process.on(name, stop);
  bar.start(1, 0);
  try {
    return await convertVideo({
      file,
      mediaDir,
      signal: stopper.signal,
      onProgress: (share) => bar.update(share),
    });
  } catch (error) {
    const reason = stopper.signal.aborted ? "Stopped before it was imported." : error.message;
    throw new Error(`${file}: ${reason}`, { cause: error });
  } finally {
    bar.stop();
    for (const name of INTERRUPTS) process.off(name, stop);
  }
}

export const command = {
  name: "import",
  description: "add a video work from a file (needs FFmpeg)",
  define: (program) =>
    defineWork(program.argument("<file>", "the video, as the artist delivered it")),

  async run(services, { args: [file], options }) {
    const { db, media } = services;
    await checkArtist(db, options.artist);
    const manifest = await convert(file, media.dir);
    try {
      return await addWork(services, options, { manifest });
    } catch (error) {
      await rm(media.pathOf(manifest.mediaKey, ""), { recursive: true });
      throw error;
    }
  },
};
