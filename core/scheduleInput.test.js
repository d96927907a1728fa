import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { readTime, scheduleInput, splitAtMidnight } from "./scheduleInput.js";

const valid = {
  targetType: "group",
  targetId: randomUUID(),
  playlistId: randomUUID(),
  weekdays: [1],
  start: "09:00",
  end: "12:00",
  tz: "Asia/Kolkata",
};

const refusedFields = (changes) =>
  scheduleInput.safeParse({ ...valid, ...changes }).error?.issues.map(({ path }) => path[0]);

test("times are read as people type them", () => {
  for (const typed of ["9:30", " 09:30 ", "9.30", "930", "0930", "9h30", "9:30 AM", "９：３０"]) {
    assert.equal(readTime(typed), "09:30", typed);
  }
  for (const typed of ["9 p. m.", "21 h", "오후 9:00", "晚上9:00", "21時"]) {
    assert.equal(readTime(typed), "21:00", typed);
  }
  assert.equal(readTime("12:12am"), "00:12");
  assert.equal(readTime("12pm"), "12:00");
  assert.equal(readTime("24"), "24:00");
});

test("what is no time is not guessed at", () => {
  for (const typed of ["", "noon", "24:12", "25", "9:5", "9:60", "13pm", "-1", "09:30:15"]) {
    assert.equal(readTime(typed), null, typed);
  }
});

test("an entry comes out clean", () => {
  const typed = { ...valid, weekdays: [5, 0, 5], start: "0.12", end: "24", tz: " Asia/Kolkata " };
  assert.deepEqual(scheduleInput.parse(typed), {
    ...valid,
    weekdays: [0, 5],
    start: "00:12",
    end: "24:00",
  });
});

test("each fault names its own field and no other", () => {
  assert.deepEqual(refusedFields({ end: "09:00" }), ["end"]);
  assert.deepEqual(refusedFields({ start: "22:00", end: "02:00" }), ["end"]);
  assert.deepEqual(refusedFields({ start: "24:00" }), ["start"]);
  assert.deepEqual(refusedFields({ end: "24:12" }), ["end"]);
  assert.deepEqual(refusedFields({ weekdays: [] }), ["weekdays"]);
  assert.deepEqual(refusedFields({ weekdays: [7] }), ["weekdays"]);
  assert.deepEqual(refusedFields({ tz: "Mars/Olympus" }), ["tz"]);
  assert.deepEqual(refusedFields({ tz: "+05:30" }), ["tz"]);
});

test("a night is split into an evening and the next day's morning", () => {
  const night = { id: "kept", weekdays: [5, 6], start: "22:00", end: "02:00" };
  assert.deepEqual(splitAtMidnight(night), [
    { id: "kept", weekdays: [5, 6], start: "22:00", end: "24:00" },
    { weekdays: [0, 6], start: "00:00", end: "02:00" },
  ]);
});

test("an end at 00:00 needs no second entry", () => {
  const evening = { weekdays: [1], start: "22:00", end: "00:00" };
  assert.deepEqual(splitAtMidnight(evening), [{ ...evening, end: "24:00" }]);
});
