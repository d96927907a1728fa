// Screen states for tests of the pure rules, written out or drawn at random.
import fc from "fast-check";
import { DAY, MINUTE, SECOND } from "../../core/clock.js";
import { stateAfter } from "../../core/commands.js";
import { BLANK_STATE } from "../../core/programme.js";
import { timeOf } from "../../core/schedule.js";
import { findOverlap } from "../../core/scheduleOverlap.js";

/** The week that ends with Europe's change to summer time. */
export const MONDAY = Date.parse("2027-03-22T00:00:00Z");

const video = (id, seconds) => ({ id, type: "video", durationMs: seconds * SECOND });
const list = (id, artworkIds, stayMinutes = null) => ({ id, artworkIds, stayMinutes });
const byId = (...records) => Object.fromEntries(records.map((record) => [record.id, record]));

export const pairedState = (fields) => ({
  ...BLANK_STATE,
  access: { accessCheckedAt: MONDAY, viewingAccessUntil: MONDAY + 365 * DAY },
  artworks: byId(video("dune", 10), video("fern", 23), video("tide", 37), {
    id: "sky",
    type: "realtime",
  }),
  playlists: byId(
    list("day", ["dune", "fern", "tide"]),
    list("night", ["tide", "sky"]),
    list("slow", ["fern", "sky"], 2),
    list("empty", []),
  ),
  ...fields,
});

export const entry = (targetType, playlistId, weekdays, start, end, tz = "UTC") => ({
  ...{ id: `${targetType} ${weekdays} ${start} ${tz}`, targetType, playlistId },
  ...{ weekdays, start, end, tz },
});

export const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 2027, numRuns: 200 });

const anyPlaylistId = fc.constantFrom("day", "night", "slow", "empty");

const anyEntry = fc
  .tuple(
    fc.constantFrom("player", "group"),
    anyPlaylistId,
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    fc.subarray([0, 90, 360, 720, 1320, 1440], { minLength: 2, maxLength: 2 }),
    fc.constantFrom("Europe/London", "Asia/Kolkata"),
  )
  .map(([type, id, weekdays, minutes, tz]) =>
    entry(type, id, weekdays, ...minutes.map(timeOf), tz),
  );

/** Entries that the server would accept together. All start and end on a half hour. */
export const anySchedules = fc.array(anyEntry, { maxLength: 5 }).map((entries) =>
  entries.reduce((kept, { id, ...candidate }) => {
    const sameTarget = kept.filter(({ targetType }) => targetType === candidate.targetType);
    return findOverlap(candidate, sameTarget, MONDAY) ? kept : [...kept, { id, ...candidate }];
  }, []),
);

export const anyCommand = fc.oneof(
  fc.constantFrom("play", "pause", "next", "prev").map((kind) => ({ kind, payload: {} })),
  fc
    .oneof(
      fc.record({ playlistId: anyPlaylistId }),
      fc.constantFrom({ artworkId: "fern" }, { resumeSchedule: true }),
    )
    .map((payload) => ({ kind: "setContent", payload })),
);

export const anyWait = fc.oneof(
  fc.integer({ min: 1, max: MINUTE }),
  fc.integer({ min: 1, max: DAY }),
);

/** `{ state, now }` of a screen with some schedules that has had some commands. */
export const anyScreen = fc
  .tuple(anySchedules, fc.array(fc.tuple(anyCommand, anyWait), { minLength: 1, maxLength: 6 }))
  .map(([schedules, history]) =>
    history.reduce(
      ({ state, now }, [command, wait]) => ({
        state: stateAfter(state, command, now),
        now: now + wait,
      }),
      { state: pairedState({ schedules }), now: MONDAY },
    ),
  );
