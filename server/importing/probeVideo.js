import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { ffprobe, MAX_PIXELS, ToolFailure } from "./ffmpeg.js";
import { ImportError } from "./ImportError.js";

export const MAX_SECONDS = 4 * 60 * 60;
const MAX_SIDE = 16384;
const GIF_ENDING = Buffer.of(0x00, 0x3b);

export const SIGNS_OF_A_CUT = /moov atom not found|partial file|ended prematurely|end of file/i;

function ratio(text) {
  const [above, below] = (text ?? "").split(/[:/]/).map(Number);
  return above > 0 && below > 0 ? above / below : null;
}

/** The size at which the picture is meant to be seen: square pixels, turned upright. */
function shownSize(video) {
  const width = video.width * (ratio(video.sample_aspect_ratio) ?? 1);
  const rotation = video.side_data_list?.find((data) => "rotation" in data)?.rotation ?? 0;
  const onItsSide = Math.abs(Math.round(rotation)) % 180 === 90;
  return onItsSide ? { width: video.height, height: width } : { width, height: video.height };
}

/** The picture's own length, which the sound may outlast. Matroska keeps it in a tag. */
function pictureSeconds(video, format) {
  // FFmpeg shortens a cut AVI's duration to fit, but leaves its count of frames.
  if (format.format_name === "avi") return video.nb_frames * ratio(video.time_base) || null;
  if (video.duration) return Number(video.duration);
  const end = video.tags?.DURATION?.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);
  return end ? end - Number(video.start_time ?? 0) : null;
}

/** A GIF states no length, so only its closing mark says that it is whole. */
async function isCutGif(file, format) {
  if (format.format_name !== "gif") return false;
  const tail = await buffer(createReadStream(file, { start: Math.max(0, format.size - 64) }));
  return !tail.includes(GIF_ENDING);
}

async function readStreams(file, signal) {
  try {
    return await ffprobe(file, { signal });
  } catch (error) {
    if (!(error instanceof ToolFailure) || error.killedBy) throw error;
    // A low score means that only the file's name suggested a video.
    const wasVideo = SIGNS_OF_A_CUT.test(error.log) && !/with low score/.test(error.log);
    const code = wasVideo ? "cutShort" : "notVideo";
    throw new ImportError(code, { cause: error });
  }
}

/** What a file says about itself. Lengths are null where its header gives none. */
export async function probeVideo(file, { signal } = {}) {
  const { streams, format, log } = await readStreams(file, signal);
  const video = streams.find(
    (stream) => stream.codec_type === "video" && !stream.disposition.attached_pic,
  );
  if (/exceeds specified max pixel count/.test(log)) throw new ImportError("tooLarge");
  if (!video?.width || !video.pix_fmt) {
    throw new ImportError(SIGNS_OF_A_CUT.test(log) ? "cutShort" : "notVideo");
  }
  if (Math.max(video.width, video.height) > MAX_SIDE || video.width * video.height > MAX_PIXELS) {
    throw new ImportError("tooLarge");
  }
  const seconds = Number(format.duration) || null;
  if (seconds > MAX_SECONDS) throw new ImportError("tooLong");
  if (await isCutGif(file, format)) throw new ImportError("cutShort");

  return {
    ...shownSize(video),
    seconds,
    pictureSeconds: pictureSeconds(video, format),
    frameSeconds: 1 / (ratio(video.avg_frame_rate) ?? 25),
    video,
    // Phones add spatial sound tracks that FFmpeg has no name or decoder for.
    audio: streams.find((stream) => stream.codec_type === "audio" && stream.codec_name),
  };
}
