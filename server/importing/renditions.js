import { asFile } from "./ffmpeg.js";

export const WALL = { name: "wall.mp4", long: 3840, short: 2160, crf: 19, maxMbps: 32, kbps: 192 };
export const PHONE = { name: "phone.mp4", long: 1920, short: 1080, crf: 22, maxMbps: 8, kbps: 160 };
export const PREVIEW = {
  name: "preview.mp4",
  long: 854,
  short: 480,
  crf: 30,
  maxMbps: 1,
  kbps: 48,
  keyframeSeconds: 15,
};

/** Output arguments for H.264 and AAC with the index first and none of the source's metadata. */
export function mp4Output(path, quality) {
  const { crf, maxMbps, kbps, keyframeSeconds = 4 } = quality;
  return [
    ["-c:v", "libx264", "-profile:v", "high", "-preset", "medium", "-crf", crf],
    ["-maxrate", `${maxMbps}M`, "-bufsize", `${maxMbps * 2}M`, "-fpsmax", 60],
    // Spends bits on dark, smooth areas, where slow art shows banding first.
    ["-aq-mode", "autovariance-biased"],
    ["-force_key_frames", `expr:gte(t,n_forced*${keyframeSeconds})`, "-g", 1000],
    ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
    ["-color_range", "tv"],
    ["-c:a", "aac", "-b:a", `${kbps}k`, "-ac", 2, "-ar", 48000],
    ["-map_metadata", -1, "-map_chapters", -1, "-movflags", "+faststart"],
    asFile(path),
  ];
}
