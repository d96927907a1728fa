import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR } from "../../core/clock.js";
import { programmeAt } from "../../core/programme.js";
import { timeOf } from "../../core/schedule.js";
import { MAX_ENTRIES_PER_TARGET } from "../../core/scheduleInput.js";
import { command, makeGroup, makeProgramme, pairWall } from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { storeSchedule } from "./queries.js";

// The clock stands at 10:00 UTC on a Wednesday.
const t = await startTestServer();
after(() => t.close());
const [MONDAY, TUESDAY, WEDNESDAY] = [1, 2, 3];

async function venue() {
  const ann = await t.make.account();
  const wall = await pairWall(t, ann);
  const group = await makeGroup(ann, [wall]);
  const playlist = await makeProgramme(t, ann, 2, { name: "Mornings" });
  const base = { targetType: "group", targetId: group.id, playlistId: playlist.id, tz: "UTC" };
  return {
    ...{ ann, wall, group, playlist, base },
    add: (weekday, start, end, more) =>
      ann.api.post("/schedules", { ...base, weekdays: [weekday], start, end, ...more }),
    stored: async (query = "") =>
      (await ann.api.get(`/schedules?${query}`)).body.items.map(
        ({ weekdays, start, end }) => `${weekdays} ${start}–${end}`,
      ),
  };
}

const entriesOn = (wall, count) => wall.stateWhere(({ schedules }) => schedules.length === count);

test("an overlap is refused naming the other entry, and nothing is saved", async () => {
  const { ann, add, stored } = await venue();
  const { body: morning } = await add(MONDAY, "09:00", "12:00");
  const refusal = await add(MONDAY, "11:00", "13:00");
  assert.equal(outcome(refusal), "409 schedule_overlap");
  assert.deepEqual(refusal.body.error.other, morning);
  assert.match(refusal.body.error.message, /Mornings.*09:00–12:00/);
  assert.equal(
    outcome(await add(MONDAY, "19:00", "20:00", { tz: "Asia/Seoul" })),
    "409 schedule_overlap",
  );

  const { body: noon } = await add(MONDAY, "12:00", "13:00");
  const change = async (changes) => outcome(await ann.api.patch(`/schedules/${noon.id}`, changes));
  assert.equal(await change({ start: "11:59" }), "409 schedule_overlap");
  assert.equal(await change({ end: "11:00" }), "400 invalid_input");
  assert.equal(await change({ end: "14:00" }), "200");
  assert.deepEqual(await stored(), ["1 09:00–12:00", "1 12:00–14:00"]);
});

test("of overlapping entries that race, one is saved", async () => {
  const { add, stored } = await venue();
  const answers = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((n) => add(MONDAY, `0${n}:00`, "12:00")),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409, 409, 409]);
  assert.equal((await stored()).length, 1);
});

test("Sunday as 0, 00:12 in Kolkata and an end of 24:00 are kept as given", async () => {
  const { add, stored } = await venue();
  await add(0, "00:12", "24:00", { tz: "Asia/Kolkata" });
  assert.deepEqual(await stored(), ["0 00:12–24:00"]);
});

test("a night is saved as two entries or as none, and plays through midnight", async () => {
  const { ann, wall, add, stored } = await venue();
  const split = { splitAtMidnight: true };
  assert.equal(outcome(await add(MONDAY, "22:00", "02:00")), "400 invalid_input");

  const { body: early } = await add(TUESDAY, "01:00", "03:00");
  assert.equal(outcome(await add(MONDAY, "22:00", "02:00", split)), "409 schedule_overlap");
  assert.deepEqual(await stored(), ["2 01:00–03:00"]);

  const night = { weekdays: [MONDAY], start: "22:01", end: "02:00", ...split };
  const { body } = await ann.api.patch(`/schedules/${early.id}`, night);
  assert.deepEqual([body.id, body.morning.start], [early.id, "00:00"]);
  assert.deepEqual(await stored(), ["1 22:01–24:00", "2 00:00–02:00"]);

  const { index, positionMs } = programmeAt(await entriesOn(wall, 2), Date.parse("2027-03-16"));
  assert.deepEqual([index, positionMs], [1, 0]);
});

test("a screen without the capability takes no schedule, nor its group's", async () => {
  const { ann, wall, group, add } = await venue();
  const plain = await pairWall(t, ann, { capabilities: ["groups"] });
  const own = await add(MONDAY, "09:00", "12:00", { targetType: "player", targetId: plain.id });
  assert.equal(outcome(own), "409 capability_missing");

  await add(MONDAY, "09:00", "12:00");
  await ann.api.patch(group.path, { playerIds: [wall.id, plain.id] });
  assert.deepEqual((await ann.api.get(plain.path)).body.state.schedules, []);
});

test("another account's target, playlist or entry is not found", async () => {
  const [mine, theirs] = [await venue(), await venue()];
  const { body: entry } = await theirs.add(MONDAY, "09:00", "12:00");
  const answers = [
    await mine.add(MONDAY, "09:00", "12:00", { targetId: theirs.group.id }),
    await mine.add(MONDAY, "09:00", "12:00", { targetType: "player", targetId: theirs.wall.id }),
    await mine.add(MONDAY, "09:00", "12:00", { playlistId: theirs.playlist.id }),
    await mine.ann.api.patch(`/schedules/${entry.id}`, { end: "13:00" }),
    await mine.ann.api.delete(`/schedules/${entry.id}`),
  ];
  assert.deepEqual(answers.map(outcome), Array(5).fill("404 not_found"));
  assert.deepEqual(await mine.stored(`targetId=${theirs.group.id}`), []);
});

test("what was sent by hand stays until Resume schedule, or an edit changes the playlist", async () => {
  const { ann, wall, playlist, add } = await venue();
  const sendByHand = () => command(ann, wall, "setContent", { artworkId: playlist.works[1].id });
  const { body: entry } = await add(WEDNESDAY, "09:00", "11:00");
  await sendByHand();
  assert.equal(wall.programme().reason, "hand");
  await command(ann, wall, "setContent", { resumeSchedule: true });
  assert.equal(wall.programme().reason, "groupSchedule");

  await sendByHand();
  await ann.api.patch(`/schedules/${entry.id}`, { end: "13:00" });
  const longer = await wall.stateWhere(({ schedules }) => schedules[0].end === "13:00");
  const reasonIn = (hours) => programmeAt(longer, t.clock.now() + hours * HOUR).reason;
  assert.deepEqual([0, 2, 3, 168].map(reasonIn), ["hand", "hand", "lastSent", "groupSchedule"]);

  const { id: playlistId } = await makeProgramme(t, ann, 1);
  const own = await add(WEDNESDAY, "09:00", "11:00", {
    targetType: "player",
    targetId: wall.id,
    playlistId,
  });
  await entriesOn(wall, 2);
  assert.equal(wall.programme().reason, "schedule");
  await ann.api.delete(`/schedules/${own.body.id}`);
  await entriesOn(wall, 1);
  assert.equal(wall.programme().reason, "groupSchedule");
});

test("a scheduled playlist can be deleted only once its entries have gone with their group", async () => {
  const { ann, wall, group, playlist, add, stored } = await venue();
  await add(MONDAY, "09:00", "12:00");
  await entriesOn(wall, 1);
  assert.equal(outcome(await ann.api.delete(`/playlists/${playlist.id}`)), "409 playlist_in_use");
  assert.deepEqual(await stored(`playlistId=${playlist.id}`), ["1 09:00–12:00"]);
  assert.equal((await ann.api.get(group.path)).body.scheduleCount, 1);

  await ann.api.delete(group.path);
  await entriesOn(wall, 0);
  assert.equal(outcome(await ann.api.delete(`/playlists/${playlist.id}`)), "204");
});

test("a target's entries are limited", async () => {
  const { ann, base, add } = await venue();
  await t.db.transaction(async (tx) => {
    for (let minute = 0; minute < MAX_ENTRIES_PER_TARGET; minute += 1) {
      const times = { weekdays: [MONDAY], start: timeOf(minute), end: timeOf(minute + 1) };
      await storeSchedule(tx, ann.id, { ...base, ...times });
    }
  });
  assert.equal(outcome(await add(TUESDAY, "09:00", "12:00")), "409 schedule_limit");
});
