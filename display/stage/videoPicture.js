import { SECOND } from "../../core/clock.js";

const SEEK_BEYOND_MS = 600;
const PAUSED_SEEK_BEYOND_MS = 80;
const IN_STEP_MS = 10;
const CATCH_UP_MS = 600;
const MAX_RATE_CHANGE = 0.12;
const LONGEST_LEAD_MS = 3 * SECOND;
const LAST_MOMENT_MS = SECOND;

const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));

function eventOf(video, type, signal) {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.addEventListener("error", () => reject(video.error), { once: true });
    signal.addEventListener("abort", reject, { once: true });
  });
}

async function load(element, cue, signal) {
  const source = await cue.source();
  if (signal.aborted) throw signal.reason;

  const video = document.createElement("video");
  const url = source instanceof Blob ? URL.createObjectURL(source) : source;
  signal.addEventListener("abort", () => {
    // Only an emptied element gives its decoder back at once, and a TV has few of them.
    video.removeAttribute("src");
    video.load();
    URL.revokeObjectURL(url);
  });
  video.addEventListener("error", cue.onBroken);
  Object.assign(video, { muted: true, playsInline: true, preload: "auto", src: url });
  element.append(video);

  const midway = cue.positionMs() > (cue.paused ? PAUSED_SEEK_BEYOND_MS : SEEK_BEYOND_MS / 2);
  if (midway) {
    await eventOf(video, "loadedmetadata", signal);
    video.currentTime = cue.positionMs() / SECOND;
  }
  await eventOf(video, midway ? "seeked" : "loadeddata", signal);
  return video;
}

/** Resolves once the video has the frame that the cue asks for. */
export async function openVideo(element, firstCue, signal) {
  const video = await load(element, firstCue, signal);
  const { durationMs, hasAudio } = firstCue.artwork;
  let soundRefused = false;
  let seekTakesMs = 0;
  let unbrokenSince = performance.now();

  element.addEventListener("click", () => (soundRefused = false));

  function play() {
    if (!video.paused) return;
    video.play().catch((error) => {
      if (error.name !== "NotAllowedError" || video.muted) return;
      soundRefused = true;
      video.muted = true;
      play();
    });
  }

  /** How far the picture is behind the timeline, the short way round the loop. */
  function lagBehind(cue) {
    const lag = cue.positionMs() - video.currentTime * SECOND;
    return lag - durationMs * Math.round(lag / durationMs);
  }

  function seek(positionMs) {
    unbrokenSince = performance.now();
    video.onseeked = () => {
      video.onseeked = null;
      seekTakesMs = Math.min(performance.now() - unbrokenSince, LONGEST_LEAD_MS);
      unbrokenSince = performance.now();
    };
    video.currentTime = (positionMs % durationMs) / SECOND;
  }

  function keepInStep(cue) {
    if (video.seeking || video.readyState < video.HAVE_FUTURE_DATA) return;
    const lag = lagBehind(cue);
    // Aiming ahead keeps a slow decoder from landing late and seeking for ever.
    if (Math.abs(lag) > SEEK_BEYOND_MS) return seek(cue.positionMs() + seekTakesMs);
    const change = Math.abs(lag) < IN_STEP_MS ? 0 : clamp(lag / CATCH_UP_MS, MAX_RATE_CHANGE);
    video.playbackRate = 1 + change;
  }

  function rest(cue) {
    video.pause();
    if (!video.seeking && Math.abs(lagBehind(cue)) > PAUSED_SEEK_BEYOND_MS) seek(cue.positionMs());
  }

  return {
    follow(cue) {
      video.muted = !(cue.sound && hasAudio) || soundRefused;
      // About to be replaced, a film keeps its last frame for the fade and does not start again.
      video.loop = cue.remainingMs() > LAST_MOMENT_MS;
      if (cue.paused) return rest(cue);
      if (video.ended) return;
      play();
      keepInStep(cue);
    },
    linger() {
      video.loop = true;
      play();
    },
    leave() {
      video.muted = true;
    },
    progress: () => ({
      positionMs: video.currentTime * SECOND,
      frames: video.getVideoPlaybackQuality().totalVideoFrames,
      unbrokenSince,
      broken: video.error !== null,
    }),
  };
}
