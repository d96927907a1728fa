// Holds the schedule functions against a reference that reads a clock on the wall every minute.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, MINUTE } from "./clock.js";
import { entryAt, minutesOf, nextBoundary, occurrences, timeOf } from "./schedule.js";
import { splitAtMidnight } from "./scheduleInput.js";
import { findOverlap } from "./scheduleOverlap.js";

const SEED = 20270328;
const NEW_YEAR = Date.parse("2027-01-01T00:00Z");
const MINUTES_IN_A_YEAR = (366 * DAY) / MINUTE;
const MINUTES_IN_A_WEEK = (7 * DAY) / MINUTE;
const ZONES = [
  "Europe/London",
  "America/New_York",
  "America/Santiago", // shifts at midnight
  "Australia/Lord_Howe", // shifts by half an hour
  "Pacific/Chatham", // 45 minutes off the hour
  "Africa/Casablanca", // shifts around Ramadan
  "Asia/Kolkata",
];

const instantOf = (minute) => NEW_YEAR + minute * MINUTE;

// The minute of the week at each minute of the year, from Date and so independent of Intl.
function readWallClock(tz) {
  process.env.TZ = tz;
  return new Uint16Array(MINUTES_IN_A_YEAR).map((_, minute) => {
    const date = new Date(instantOf(minute));
    return (date.getDay() * 24 + date.getHours()) * 60 + date.getMinutes();
  });
}

const wallClocks = Object.fromEntries(ZONES.map((tz) => [tz, readWallClock(tz)]));

function referenceFor({ weekdays, start, end, tz }) {
  const week = new Uint8Array(MINUTES_IN_A_WEEK);
  for (const day of weekdays)
    week.fill(1, day * 1440 + minutesOf(start), day * 1440 + minutesOf(end));
  const wallClock = wallClocks[tz];
  return (minute) => week[wallClock[minute]] === 1;
}

const shifts = ZONES.flatMap((tz) => {
  const found = [];
  wallClocks[tz].forEach((reading, minute, readings) => {
    const expected = (readings[minute - 1] + 1) % MINUTES_IN_A_WEEK;
    if (minute > 0 && reading !== expected) found.push({ tz, minute });
  });
  return found;
});

// Clocks shift in the small hours, so most times are drawn from there.
const minuteOfDay = fc.oneof(
  fc.integer({ min: 0, max: 1440 }),
  fc.integer({ min: 0, max: 16 }).map((quarters) => quarters * 15),
  fc.constantFrom(1380, 1410, 1440),
);

const entryIn = (zone) =>
  fc
    .record({
      tz: zone,
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      times: fc.uniqueArray(minuteOfDay, { minLength: 2, maxLength: 2 }),
    })
    .map(({ times, ...entry }) => ({
      ...entry,
      start: timeOf(Math.min(...times)),
      end: timeOf(Math.max(...times)),
    }));

const anyEntry = entryIn(fc.constantFrom(...ZONES));

const nearAShift = fc.constantFrom(...shifts).chain((shift) =>
  fc.record({
    entry: entryIn(fc.constant(shift.tz)),
    others: fc.array(anyEntry, { maxLength: 2 }),
    minute: fc
      .oneof(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -9000, max: 3000 }))
      .map((distance) => shift.minute + distance),
    ms: fc.constantFrom(0, 1, 59_999),
  }),
);

const check = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: SEED, numRuns });

test("the reference sees each zone's clocks shift", () => {
  assert.ok(shifts.length >= 10);
});

test("entryAt agrees with the reference around daylight saving changes", () => {
  check(3000, nearAShift, ({ entry, others, minute, ms }) => {
    const entries = [entry, ...others];
    const expected = entries.find((each) => referenceFor(each)(minute)) ?? null;
    assert.equal(entryAt(entries, instantOf(minute) + ms), expected);
  });
});

test("nextBoundary is the first minute at which the reference changes", () => {
  check(2000, nearAShift, ({ entry, others, minute, ms }) => {
    const entries = [entry, ...others];
    // Whole days that follow each other meet at a boundary that no reading of the clock shows.
    fc.pre(entries.every(({ start, end }) => start > "01:00" || end < "23:00"));
    const references = entries.map(referenceFor);
    let change = minute + 1;
    while (references.every((isOn) => isOn(change) === isOn(minute))) change += 1;
    assert.equal(nextBoundary(entries, instantOf(minute) + ms), instantOf(change));
  });
});

test("occurrences cover exactly the minutes that the reference plays", () => {
  check(600, nearAShift, ({ entry, minute: from }) => {
    const to = from + MINUTES_IN_A_WEEK;
    const found = occurrences(entry, instantOf(from), instantOf(to));
    const isOn = referenceFor(entry);
    for (let minute = from; minute < to; minute += 1) {
      const at = instantOf(minute);
      if (found.some(({ start, end }) => start <= at && at < end) !== isOn(minute)) return false;
    }
    return found.every(({ start }, index) => index === 0 || start >= found[index - 1].end);
  });
});

test("findOverlap finds exactly the pairs that share a minute in the coming year", () => {
  check(300, anyEntry, anyEntry, (one, other) => {
    const [oneIsOn, otherIsOn] = [one, other].map(referenceFor);
    let minute = 0;
    while (minute < MINUTES_IN_A_YEAR && !(oneIsOn(minute) && otherIsOn(minute))) minute += 1;
    assert.equal(findOverlap(one, [other], NEW_YEAR), minute < MINUTES_IN_A_YEAR ? other : null);
  });
});

test("the halves of a midnight split never overlap and last as long as was asked", () => {
  check(300, anyEntry, ({ start: end, end: start, ...rest }) => {
    fc.pre(start !== "24:00");
    const [evening, ...mornings] = splitAtMidnight({ ...rest, start, end });
    const length = [evening, ...mornings]
      .map((half) => minutesOf(half.end) - minutesOf(half.start))
      .reduce((sum, minutes) => sum + minutes);
    assert.equal(length, 1440 - minutesOf(start) + minutesOf(end));
    assert.equal(findOverlap(evening, mornings, NEW_YEAR), null);
  });
});
