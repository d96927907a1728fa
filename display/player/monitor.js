import { SECOND } from "../../core/clock.js";
import { playedBetween } from "../../core/plays.js";

const STALL_MS = 10 * SECOND;
// Long enough for a film of one frame a second, or a hiccup, to still count as playing.
const FRAME_GAP_MS = 2 * SECOND;

function playedMs(before, after) {
  if (after.artwork.type === "video") return playedBetween(before, after, after.artwork.durationMs);
  return after.frames > before.frames ? Math.min(after.elapsed - before.elapsed, FRAME_GAP_MS) : 0;
}

/** Judges the status, and counts plays, by what the stage really draws. */
export function createMonitor({ stage, clock, onPlayed }) {
  let last = { artwork: null };
  let frameAt = -Infinity;
  let healthyAt = clock.elapsed();
  let reloadedAt = clock.elapsed();

  function follow(sample) {
    const sameWork = sample.artwork && sample.artwork.id === last.artwork?.id;
    const inView = !sample.hidden && !last.hidden;
    // A stuck film is dragged after its timeline by seeks, which are not playback.
    const unbroken = sample.unbrokenSince === last.unbrokenSince;
    const ms = sameWork && inView && unbroken ? playedMs(last, sample) : 0;
    if (ms > 0 && sample.frames !== last.frames) frameAt = healthyAt = sample.elapsed;
    if (ms > 0 && sample.elapsed - frameAt < FRAME_GAP_MS) onPlayed(sample.artwork, ms);
  }

  function statusOf(cue, { elapsed, artwork }) {
    if (elapsed - healthyAt >= STALL_MS) return "error";
    if (!cue || !artwork) return "online";
    if (cue.paused) return "paused";
    return elapsed - frameAt < FRAME_GAP_MS ? "playing" : "online";
  }

  /** Call a few times a second with the cue that is due, or null. */
  return function check(cue) {
    const sample = { ...stage.probe(), elapsed: clock.elapsed() };
    const { artwork, elapsed } = sample;
    const isDue = Boolean(cue) && artwork?.id === cue.artwork.id;
    const atRest = isDue && (cue.paused || sample.still);

    if (!cue || sample.hidden || atRest) healthyAt = elapsed;
    // Play follows pause directly, with no "online" while the first frame is on its way.
    if (isDue && cue.paused) frameAt = elapsed;
    else follow(sample);
    last = sample;

    const status = statusOf(cue, sample);
    const stuck = status === "error" || (cue && !isDue && !sample.failed);
    if (!stuck) reloadedAt = Math.max(reloadedAt, healthyAt);
    else if (elapsed - reloadedAt >= STALL_MS) {
      reloadedAt = elapsed;
      stage.reload();
    }

    // A browser may put off loading a video until its tab is looked at.
    const onScreen = sample.hidden ? cue?.artwork : cue && artwork;
    return {
      status,
      nowPlaying: onScreen?.id ?? null,
      stillMs: elapsed - healthyAt,
      // The holding picture stands in for a work that cannot be had, and a restart would not help.
      showing: artwork ? status !== "error" : !cue || sample.failed,
    };
  };
}
