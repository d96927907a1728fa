import { DAY, MINUTE, SECOND } from "./clock.js";

const PLAY_MS = 30 * SECOND;
const REALTIME_LOOP_MS = 5 * MINUTE;
export const REPORT_EVERY_MS = MINUTE;
export const MAX_REPORT_TOTALS = 500;

const VERSION = 1;
// Players sample their position, so a work seen whole measures a little under its length.
const SAMPLING_SLACK_MS = 1.5 * SECOND;

export const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

function getPlayThresholds({ type, durationMs }) {
  const loopMs = type === "realtime" ? REALTIME_LOOP_MS : durationMs;
  const fullLoopMs = loopMs - Math.min(SAMPLING_SLACK_MS, loopMs / 5);
  return { loopMs, minPlayMs: Math.min(PLAY_MS, fullLoopMs) };
}

/** How many plays `watchedMs` of one unbroken showing comes to. */
export function playsIn(watchedMs, artwork) {
  const { loopMs, minPlayMs } = getPlayThresholds(artwork);
  return watchedMs < minPlayMs ? 0 : Math.floor((watchedMs - minPlayMs) / loopMs) + 1;
}

/** Returns the most plays that `seconds` of one day can hold, with one begun before midnight. */
export function getMaxPlayCount(seconds, artwork) {
  return Math.ceil((seconds * SECOND) / getPlayThresholds(artwork).minPlayMs) + 1;
}

/**
 * The playback between two `{ positionMs, elapsed }` samples of a video, across the end of a loop
 * too. A stall comes to nothing, and so does a seek, which moves further than time has.
 */
export function playedBetween(before, after, durationMs) {
  const step = after.positionMs - before.positionMs;
  const moved = step < 0 ? step + durationMs : step;
  const passed = after.elapsed - before.elapsed;
  return moved > 0 && moved <= passed + SAMPLING_SLACK_MS ? moved : 0;
}

/** Running totals per work and UTC day. `saved` is an earlier `snapshot()`. */
export function createPlayCounter({ saved, newId }) {
  const counterId = saved?.counterId ?? newId();
  const totals = new Map(saved?.totals.map((total) => [total.day + total.artworkId, { ...total }]));
  let reporting = null;

  function totalOf(artworkId, day) {
    const key = day + artworkId;
    if (!totals.has(key)) totals.set(key, { artworkId, day, plays: 0, ms: 0, reportedMs: 0 });
    return totals.get(key);
  }

  async function sendChanged(send, now) {
    const changed = [...totals.values()]
      .filter((total) => total.ms > total.reportedMs)
      .map((total) => ({ ...total }));
    for (let start = 0; start < changed.length; start += MAX_REPORT_TOTALS) {
      const batch = changed.slice(start, start + MAX_REPORT_TOTALS);
      await send({
        counterId,
        totals: batch.map(({ artworkId, day, plays, ms }) => {
          return { artworkId, day, plays, seconds: Math.round(ms / SECOND) };
        }),
      });
      for (const sent of batch) totalOf(sent.artworkId, sent.day).reportedMs = sent.ms;
    }
    // The server keeps the highest total, so a day that may still grow must not start again at 0.
    const yesterday = utcDay(now - DAY);
    for (const [key, total] of totals) {
      if (total.day < yesterday && total.ms === total.reportedMs) totals.delete(key);
    }
  }

  return {
    /** Starts a showing of a work, and returns the function that adds playback to it. */
    watch(artwork) {
      let watchedMs = 0;
      return (ms, now) => {
        if (!(ms > 0)) return;
        const total = totalOf(artwork.id, utcDay(now));
        total.plays += playsIn(watchedMs + ms, artwork) - playsIn(watchedMs, artwork);
        total.ms += ms;
        watchedMs += ms;
      };
    },
    /** Sends what the server has not acknowledged. If `send` rejects, so does this; all is kept. */
    report(send, now) {
      reporting ??= sendChanged(send, now).finally(() => {
        reporting = null;
      });
      return reporting;
    },
    snapshot: () => ({
      version: VERSION,
      counterId,
      totals: [...totals.values()].map((total) => ({ ...total })),
    }),
  };
}
