import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { anyCommand, anySchedules, anyScreen, anyWait, check } from "../test/screens/states.js";
import { DAY, MINUTE } from "./clock.js";
import { stateAfter } from "./commands.js";
import { nextScheduleChange, programmeAt } from "./programme.js";
import { carriedOver, leadersAmong, stateAfterInGroup } from "./programmeAnchors.js";
import { scheduledEntry } from "./programmeSchedules.js";
import { locate } from "./timeline.js";

const HALF_HOUR = 30 * MINUTE;

function picture(state, now) {
  const { playlistId, artwork, positionMs, paused } = programmeAt(state, now);
  return { playlistId, artworkId: artwork?.id, positionMs, paused };
}

const give = (state, now, ...kinds) =>
  kinds.reduce((each, kind) => stateAfter(each, { kind }, now), state);

test("locate agrees with a loop that is walked a millisecond at a time", () => {
  const anyStays = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
  check(anyStays, fc.nat(500), (stays, elapsed) => {
    const round = stays.flatMap((length, index) =>
      Array.from({ length }, (_, positionMs) => ({ index, positionMs })),
    );
    assert.deepEqual(locate(stays, elapsed), round[elapsed % round.length]);
  });
});

test("nothing but the position changes before changesAt, also after a reload", () => {
  check(anyScreen, ({ state, now }) => {
    const first = programmeAt(state, now);
    const last = programmeAt(JSON.parse(JSON.stringify(state)), first.changesAt - 1);
    const passed = first.paused ? 0 : first.changesAt - 1 - now;
    assert.ok(first.changesAt > now);
    assert.deepEqual(
      [last.reason, last.artwork, last.paused],
      [first.reason, first.artwork, first.paused],
    );
    if (first.artwork) assert.equal(last.positionMs, first.positionMs + passed);
  });
});

test("nextScheduleChange is the first half hour with another scheduled playlist", () => {
  check(anyScreen, ({ state, now }) => {
    const playlistAt = (at) => scheduledEntry(state, at)?.playlistId;
    let at = now - (now % HALF_HOUR) + HALF_HOUR;
    while (at < now + 15 * DAY && playlistAt(at) === playlistAt(now)) at += HALF_HOUR;
    const expected = at < now + 15 * DAY ? { at, entry: scheduledEntry(state, at) } : null;
    assert.deepEqual(nextScheduleChange(state, now), expected);
  });
});

test("play carries on from the frame where pause stopped", () => {
  check(anyScreen, anyWait, ({ state, now }, wait) => {
    fc.pre(now + wait < (nextScheduleChange(state, now)?.at ?? Infinity));
    const resumed = give(give(state, now, "pause"), now + wait, "play");
    assert.deepEqual(picture(resumed, now + wait), { ...picture(state, now), paused: false });
  });
});

test("next opens the following work, and previous undoes it", () => {
  check(anyScreen, ({ state, now }) => {
    const fromStart = { ...picture(state, now), positionMs: 0 };
    const artworkId = programmeAt(state, now).nextArtwork?.id;
    assert.deepEqual(picture(give(state, now, "next"), now), { ...fromStart, artworkId });
    assert.deepEqual(picture(give(state, now, "next", "prev"), now), fromStart);
  });
});

test("an edit that keeps the work on the wall in its playlist does not move it", () => {
  const anyOrder = fc.shuffledSubarray(["dune", "fern", "tide", "sky"], { minLength: 1 });
  check(anyScreen, anyOrder, ({ state, now }, artworkIds) => {
    const before = picture(state, now);
    fc.pre(before.playlistId !== null && artworkIds.includes(before.artworkId));
    const edited = { ...state.playlists[before.playlistId], artworkIds };
    const after = { ...state, playlists: { ...state.playlists, [before.playlistId]: edited } };
    assert.deepEqual(picture(carriedOver(state, after, now), now), before);
  });
});

test("an edit of the schedules moves the wall only if it changes the scheduled playlist", () => {
  check(anyScreen, anySchedules, ({ state, now }, schedules) => {
    const after = carriedOver(state, { ...state, schedules }, now);
    const [was, is] = [state, after].map((each) => scheduledEntry(each, now)?.playlistId);
    if (was === is) assert.deepEqual(picture(after, now), picture(state, now));
    else assert.notEqual(programmeAt(after, now).reason, "hand");
  });
});

test("members end in step whether a group's command reaches them first, last or on a retry", () => {
  check(anyScreen, anyCommand, fc.nat(10_000), ({ state, now }, command, delay) => {
    const later = now + delay;
    fc.pre(later < (nextScheduleChange(state, now)?.at ?? Infinity));
    const obey = (audience, members, at) =>
      stateAfterInGroup(state, { ...command, audience }, leadersAmong(members, at), at);

    const first = obey("group", [state, state], now);
    assert.deepEqual(picture(obey("group", [state, first], now), later), picture(first, later));
    assert.deepEqual(picture(obey("retry", [state, first], later), later), picture(first, later));
  });
});
