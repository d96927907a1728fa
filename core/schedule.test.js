import assert from "node:assert/strict";
import { test } from "node:test";
import { entryAt, nextBoundary, occurrences } from "./schedule.js";
import { findOverlap } from "./scheduleOverlap.js";
import { wallClockAt } from "./scheduleZones.js";

const at = Date.parse;
const NOW = at("2027-01-07T12:00Z");
const entry = (weekdays, start, end, tz = "UTC") => ({ weekdays, start, end, tz });
const span = (start, end) => ({ start: at(start), end: at(end) });

test("the start is included and the end is not", () => {
  const morning = entry([1], "09:00", "12:00");
  assert.equal(entryAt([morning], at("2027-01-11T08:59:59.999Z")), null);
  assert.equal(entryAt([morning], at("2027-01-11T09:00Z")), morning);
  assert.equal(entryAt([morning], at("2027-01-11T11:59:59.999Z")), morning);
  assert.equal(entryAt([morning], at("2027-01-11T12:00Z")), null);
});

test("without entries nothing is on and nothing comes", () => {
  assert.equal(entryAt([], NOW), null);
  assert.equal(nextBoundary([], NOW), null);
});

test("Mon 22:00–24:00 and Tue 00:00–02:00 are accepted and leave no gap at midnight", () => {
  const evening = entry([1], "22:00", "24:00");
  const morning = entry([2], "00:00", "02:00");
  const midnight = at("2027-01-12T00:00Z");
  assert.equal(findOverlap(morning, [evening], NOW), null);
  assert.equal(entryAt([evening, morning], midnight - 1), evening);
  assert.equal(entryAt([evening, morning], midnight), morning);
});

test("Mon 12:00–13:00 may follow Mon 09:00–12:00, and 11:00–13:00 may not", () => {
  const morning = entry([1], "09:00", "12:00");
  assert.equal(findOverlap(entry([1], "12:00", "13:00"), [morning], NOW), null);
  assert.equal(findOverlap(entry([1], "11:00", "13:00"), [morning], NOW), morning);
});

test("an edited entry does not overlap its stored self", () => {
  const stored = { id: "a", ...entry([1], "09:00", "12:00") };
  assert.equal(findOverlap({ ...stored, end: "13:00" }, [stored], NOW), null);
});

test("entries in two zones that meet only in summer overlap", () => {
  const london = entry([1], "10:00", "11:00", "Europe/London");
  assert.equal(findOverlap(entry([1], "09:00", "10:00"), [london], NOW), london);
  assert.equal(findOverlap(entry([1], "08:00", "09:00"), [london], NOW), null);
});

test("London's Sun 01:15–01:45 is skipped on 2027-03-28 and normal on 2027-04-04", () => {
  const night = entry([0], "01:15", "01:45", "Europe/London");
  assert.deepEqual(occurrences(night, at("2027-03-27"), at("2027-04-05")), [
    span("2027-04-04T01:15+01:00", "2027-04-04T01:45+01:00"),
  ]);
});

test("minutes that the autumn change repeats play twice", () => {
  const night = entry([0], "01:15", "01:45", "Europe/London");
  assert.deepEqual(occurrences(night, at("2027-10-30"), at("2027-11-01")), [
    span("2027-10-31T01:15+01:00", "2027-10-31T01:45+01:00"),
    span("2027-10-31T01:15Z", "2027-10-31T01:45Z"),
  ]);
});

test("weekday 0 is Sunday in the entry's own zone", () => {
  const sunday = entry([0], "00:00", "24:00", "Asia/Seoul");
  assert.deepEqual(occurrences(sunday, NOW, at("2027-01-14")), [
    span("2027-01-10T00:00+09:00", "2027-01-11T00:00+09:00"),
  ]);
});

test("00:12 in Kolkata is never read as 24:12", () => {
  const instant = at("2027-01-11T00:12+05:30");
  const early = entry([1], "00:12", "01:00", "Asia/Kolkata");
  assert.equal(wallClockAt("Asia/Kolkata", instant).minute, 12);
  assert.equal(nextBoundary([early], NOW), instant);
  assert.equal(entryAt([early], instant), early);
});
