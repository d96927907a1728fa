import assert from "node:assert/strict";
import { test } from "node:test";
import { entry, MONDAY, pairedState } from "../test/screens/states.js";
import { DAY, HOUR, MINUTE, SECOND } from "./clock.js";
import { stateAfter } from "./commands.js";
import { BLANK_STATE, canResumeSchedule, nextScheduleChange, programmeAt } from "./programme.js";
import { carriedOver, copyGroupAnchor } from "./programmeAnchors.js";

const at = (hours) => MONDAY + hours * HOUR;
const send = (state, payload, now) => stateAfter(state, { kind: "setContent", payload }, now);

function why(state, now, options) {
  const { reason, playlistId } = programmeAt(state, now, options);
  return `${reason} ${playlistId}`;
}

const week = pairedState({
  schedules: [
    entry("group", "day", [1], "08:00", "18:00"),
    entry("player", "night", [1], "12:00", "14:00"),
  ],
});

test("a screen's own schedule beats its group's, and with neither it holds", () => {
  assert.deepEqual(
    [7, 8, 12, 14, 18].map((hour) => why(week, at(hour))),
    ["holding null", "groupSchedule day", "schedule night", "groupSchedule day", "holding null"],
  );
  assert.equal(programmeAt(week, at(7)).changesAt, at(8));
  assert.equal(why(BLANK_STATE, MONDAY), "holding null");
});

test("what is sent by hand beats the schedule until its playlist changes, then fills the gaps", () => {
  const state = send(week, { playlistId: "slow" }, at(9));
  assert.deepEqual(
    [11, 12, 14, 18, 168 + 9].map((hour) => why(state, at(hour))),
    ["hand slow", "schedule night", "groupSchedule day", "lastSent slow", "groupSchedule day"],
  );
  assert.deepEqual(
    [canResumeSchedule(state, at(11)), canResumeSchedule(state, at(18))],
    [true, false],
  );
  assert.equal(why(send(state, { resumeSchedule: true }, at(10)), at(10)), "groupSchedule day");
});

test("a pause ends when the scheduled playlist changes", () => {
  const state = stateAfter(week, { kind: "pause" }, at(9));
  assert.deepEqual(
    [11, 12, 14].map((hour) => programmeAt(state, at(hour)).paused),
    [true, false, false],
  );
});

test("a playlist with nothing to play falls through to the next rule", () => {
  const schedules = [week.schedules[0], entry("player", "empty", [1], "09:00", "10:00")];
  const state = send(pairedState({ schedules }), { playlistId: "empty" }, at(9));
  assert.deepEqual([why(state, at(9)), why(state, at(19))], ["groupSchedule day", "holding null"]);
});

test("a scheduled playlist opens on its first work, and does not restart at midnight", () => {
  const state = pairedState({
    schedules: [
      entry("group", "day", [1], "22:00", "24:00"),
      entry("group", "day", [2], "00:00", "02:00"),
    ],
  });
  const [opening, before, after] = [at(22), at(24) - 1, at(24)].map((now) =>
    programmeAt(state, now),
  );
  assert.deepEqual([opening.index, opening.positionMs], [0, 0]);
  assert.deepEqual([after.index, after.positionMs], [before.index, before.positionMs + 1]);
  assert.deepEqual(nextScheduleChange(state, at(23)), { at: at(26), entry: null });
});

test("a schedule without a gap never restarts or changes", () => {
  const state = pairedState({
    schedules: [entry("group", "slow", [0, 1, 2, 3, 4, 5, 6], "00:00", "24:00")],
  });
  assert.equal(programmeAt(state, at(24) + SECOND).positionMs, (at(24) + SECOND) % (2 * MINUTE));
  assert.equal(nextScheduleChange(state, MONDAY), null);
});

test("a real-time piece stays five minutes, unless the playlist sets how long each work stays", () => {
  const showing = (playlistId, ms) => {
    const state = send(pairedState(), { playlistId }, MONDAY);
    const { artwork, stayMs, mediaMs } = programmeAt(state, MONDAY + ms);
    return [artwork.id, stayMs, mediaMs];
  };
  assert.deepEqual(showing("night", 40 * SECOND), ["sky", 5 * MINUTE, 3 * SECOND]);
  assert.deepEqual(showing("slow", 50 * SECOND), ["fern", 2 * MINUTE, 4 * SECOND]);
  assert.deepEqual(showing("slow", 2 * MINUTE), ["sky", 2 * MINUTE, 0]);
});

test("a wall whose clock is a little behind still opens on the work that a command chose", () => {
  const sent = send(pairedState(), { playlistId: "day" }, at(1));
  assert.equal(programmeAt(sent, at(1) - 20).artwork.id, "dune");
  const skipped = stateAfter(sent, { kind: "next" }, at(1) + SECOND);
  assert.equal(programmeAt(skipped, at(1) + SECOND - 20).artwork.id, "fern");
  const back = stateAfter(sent, { kind: "prev" }, at(1) + SECOND);
  assert.equal(programmeAt(back, at(1) + SECOND - 20).artwork.id, "tide");
});

test("the exhibition plays after a minute out of reach, or from a start without the server", () => {
  const admin = { offlineExhibition: true, offlinePlaylistId: "slow" };
  const state = stateAfter({ ...week, admin }, { kind: "pause" }, at(9));
  const lost = { unreachableSince: at(10) };
  assert.equal(why(state, at(11)), "hand day");
  assert.equal(programmeAt(state, at(10), lost).changesAt, at(10) + MINUTE);
  assert.equal(why(state, at(10) + MINUTE - 1, lost), "hand day");
  assert.equal(why(state, at(10) + MINUTE, lost), "exhibition slow");
  assert.equal(why(state, at(10), { unreachableSince: 0 }), "exhibition slow");
  assert.equal(
    why({ ...state, admin: { ...admin, offlineExhibition: false } }, at(11), lost),
    "hand day",
  );
});

test("a wall stops 30 days after its last renewal, or when the access ends if that is sooner", () => {
  const state = send(pairedState(), { playlistId: "day" }, MONDAY);
  assert.equal(why(state, MONDAY + 30 * DAY - 1), "hand day");
  assert.equal(why(state, MONDAY + 30 * DAY), "holding null");
  const ending = { ...state, access: { ...state.access, viewingAccessUntil: at(5) } };
  assert.equal(why(ending, at(5)), "holding null");
});

test("a playlist edit keeps a member in sync while its own schedule overrides the group's", () => {
  const groupOnly = { ...week, schedules: [week.schedules[0]] };
  const day = { ...week.playlists.day, artworkIds: ["sky", "dune", "fern", "tide"] };
  function getProgrammeAfterEdit(state) {
    const edited = { ...state, playlists: { ...state.playlists, day } };
    return programmeAt(carriedOver(state, edited, at(12.5)), at(15));
  }
  assert.deepEqual(getProgrammeAfterEdit(week), getProgrammeAfterEdit(groupOnly));
});

test("a screen that joins during its own schedule is in sync when the group's resumes", () => {
  const scheduleAnchors = [{ playlistId: "day", start: at(8), anchor: at(8) + 17 * SECOND }];
  const member = { ...week, schedules: [week.schedules[0]], scheduleAnchors };
  const joined = copyGroupAnchor(week, [member], at(12.5));
  assert.deepEqual(programmeAt(joined, at(15)), programmeAt(member, at(15)));
});
