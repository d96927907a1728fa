import assert from "node:assert/strict";
import { test } from "node:test";
import { command, connectWall, makeGroup, switchOff } from "../screens/walls.js";
import { setScene } from "./harness/scene.js";
import { ALWAYS, listed, row, schedule, scriptedWall } from "./screens/helpers.js";

const { server, phoneOf } = await setScene();
const ember = await server.make.artwork({ title: "Ember" });
const moss = await server.make.artwork({ title: "Moss" });

async function venue() {
  const account = await server.make.account();
  const hall = await scriptedWall(server, account, { name: "Hall" });
  const mornings = await server.make.playlist(account, { name: "Mornings", works: [ember] });
  const open = (path) => phoneOf(account, { path, reducedMotion: "reduce" });
  return { account, hall, mornings, open };
}

async function timings(account) {
  const entries = await listed(account, "/schedules");
  return entries.map(({ weekdays, start, end, tz }) => `${weekdays} ${start}-${end} ${tz}`).sort();
}

async function setTimes(phone, start, end) {
  await phone.field("Start").fill(start);
  await phone.field("End").fill(end);
}

test("a group is made, says who missed a command, retries them, and is deleted", async () => {
  const { account, hall, mornings, open } = await venue();
  const terrace = await scriptedWall(server, account, { name: "Terrace" });
  await scriptedWall(server, account, { name: "Old television", capabilities: [] });
  await switchOff(account, terrace);

  const phone = await open("/screens");
  await phone.tap("New group");
  await phone.field("Name").fill("Ground floor");
  await phone.tap("Select all");
  await phone.see("Selected: 2");
  await phone.tap("Create");
  await row(phone, "Ground floor 1 of 2 online").click();

  await row(phone, "Mornings").click();
  await phone.see("Reached 1 of 2 screens Terrace is offline");
  const { content } = await hall.stateWhere((state) => state.content?.playlistId === mornings.id);

  const returned = await connectWall(server, terrace.device);
  await phone.see("2 of 2 online");
  await phone.tap("Retry");
  await phone.button("Retry").waitFor({ state: "detached" });
  assert.deepEqual(returned.state.content, content, "in step with the rest");
  assert.equal(hall.messages.filter(({ type }) => type === "command").length, 1);

  await schedule(account, (await listed(account, "/groups"))[0], mornings);
  await phone.tap("More");
  await phone.tap("Delete group");
  await phone.see("The group's 1 schedule entry is deleted with it.");
  await phone.tap("Delete group");
  await phone.button("Add screen").waitFor();
  await row(phone, "Ground floor").waitFor({ state: "detached" });
  assert.deepEqual(await timings(account), []);
});

test("acceptance 8: overlapping schedule", async () => {
  const { account, hall, mornings, open } = await venue();
  const group = await makeGroup(account, [hall]);
  await schedule(account, group, mornings);

  const phone = await open(`/groups/${group.id}`);
  await row(phone, "Schedules").click();
  await phone.tap("Monday");
  await phone.tap("Add entry at 12:00");
  await setTimes(phone, "11:00", "13:00");
  await phone.see("Overlaps Mornings (Mon · 09:00–12:00)");
  assert.ok(await phone.button("Save").isDisabled());
  assert.deepEqual(await timings(account), ["1 09:00-12:00 UTC"]);

  await phone.field("Start").fill("12");
  await phone.tap("Save");
  await row(phone, "Mornings 12:00–13:00").waitFor();
  assert.deepEqual(await timings(account), ["1 09:00-12:00 UTC", "1 12:00-13:00 UTC"]);
});

test("an end before the start is refused, and one tap makes the two entries", async () => {
  const { account, hall, open } = await venue();
  const phone = await open(`/schedules/player/${hall.id}`);
  await row(phone, "Plan the week").click();
  await phone.radio("Weekend").click();
  await setTimes(phone, "10 pm", "0.12");
  await row(phone, "Time zone").click();
  await phone.field("City or time zone").fill("mumbai");
  await row(phone, "Kolkata time", "radio").click();

  await phone.see("The end must be later than the start");
  await phone.tap("Save as two entries");
  await row(phone, "Mornings Sat, Sun · 22:00–24:00").waitFor();
  await row(phone, "Mornings Mon, Sun · 00:00–00:12").waitFor();
  assert.deepEqual(await timings(account), [
    "0,1 00:00-00:12 Asia/Kolkata",
    "0,6 22:00-24:00 Asia/Kolkata",
  ]);
});

test("an entry is duplicated, guarded against a lost edit, deleted and brought back", async () => {
  const { account, hall, mornings, open } = await venue();
  await server.make.playlist(account, { name: "Ideas" });
  await schedule(account, hall, mornings, { start: "09:07" });
  const phone = await open(`/schedules/player/${hall.id}`);

  await row(phone, "Mornings").click();
  await phone.tap("Duplicate");
  await phone.see("Overlaps Mornings (Mon · 09:07–12:00)");
  await phone.radio("Weekend").click();
  await row(phone, "Mornings").click();
  await row(phone, "Ideas").click();
  await phone.see(/^This playlist is empty/);
  await phone.tap("Back");
  await phone.tap("Cancel");
  await phone.tap("Save");

  await row(phone, "Ideas Sat, Sun").click();
  await phone.tap("Delete");
  await phone.button("Monday").waitFor();
  await row(phone, "Ideas").waitFor({ state: "detached" });
  await phone.tap("Undo");
  await row(phone, "Ideas Sat, Sun").waitFor();
  assert.deepEqual(await timings(account), ["0,6 09:07-12:00 UTC", "1 09:07-12:00 UTC"]);
});

test("Screen Detail says why it plays what it does, and resumes the schedule", async () => {
  const { account, hall, mornings, open } = await venue();
  await schedule(account, await makeGroup(account, [hall]), mornings, ALWAYS);
  const phone = await open(`/screens/${hall.id}`);
  await phone.see("On the schedule of Ground floor");

  await command(account, hall, "setContent", { artworkId: moss.id });
  await phone.see("Chosen by you");
  await phone.tap("Resume schedule");
  await hall.stateWhere(({ hold }) => hold === null);
  hall.send({ type: "status", status: "playing", nowPlaying: ember.id });
  await phone.see("Playing · 1 of 1 in Mornings");
});

test("deleting a playlist that schedules use lists them and asks first", async () => {
  const { account, hall, mornings, open } = await venue();
  await schedule(account, hall, mornings);
  const phone = await open(`/playlists/${mornings.id}`);
  await phone.tap("More");
  await row(phone, "Delete").click();
  await phone.button("Cancel").waitFor();
  await row(phone, "Delete").click();

  await phone.see("Mon · 09:00–12:00");
  assert.equal((await listed(account, "/playlists")).length, 1);
  await phone.tap("Remove entries and delete");
  await phone.page.getByRole("tab").first().waitFor();
  assert.deepEqual([await timings(account), await listed(account, "/playlists")], [[], []]);
});
