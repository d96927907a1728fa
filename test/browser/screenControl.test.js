import assert from "node:assert/strict";
import { test } from "node:test";
import { COMMAND_TIMEOUT_MS } from "../../core/commands.js";
import { until } from "../screens/sockets.js";
import { command, registerDevice, switchOff } from "../screens/walls.js";
import { setScene } from "./harness/scene.js";
import { playsPast } from "./harness/video.js";
import { checked, listed, row, scriptedWall } from "./screens/helpers.js";
import { clip } from "./wall/clips.js";
import { openWall } from "./wall/openWall.js";

const { server, browser, phoneOf } = await setScene();
const ember = await server.make.artwork({ title: "Ember", ...clip("red") });
const moss = await server.make.artwork({ title: "Moss", ...clip("green") });

async function hallOf(account, t) {
  const wall = await openWall(browser, server.url);
  t.after(wall.close);
  await wall.pair(account, "Hall");
  return wall;
}

const detailOf = (account, { id }) =>
  phoneOf(account, { path: `/screens/${id}`, reducedMotion: "reduce" });

test("acceptance 6: fit and rotation", async (t) => {
  const account = await server.make.account();
  const wall = await hallOf(account, t);
  const phone = await detailOf(account, wall.player);

  for (const choice of ["Cover", "90°"]) {
    const posted = phone.page.waitForResponse((answer) => answer.request().method() === "POST");
    await phone.radio(choice).click();
    const { id } = await (await posted).json();
    await until(async () => (await account.api.get(`/commands/${id}`)).body.state === "acked");
  }

  await phone.page.reload();
  await checked(phone, "radio", "Cover").waitFor();
  await checked(phone, "radio", "90°").waitFor();
  const style = await wall.page.locator(".wall").getAttribute("style");
  assert.match(style, /--fit: cover/);
  assert.match(style, /--rotation: 90/);
});

test("a playlist sent from the phone plays on the wall, obeys it and is mirrored", async (t) => {
  const account = await server.make.account();
  const evenings = await server.make.playlist(account, { name: "Evenings", works: [ember, moss] });
  const wall = await hallOf(account, t);
  const phone = await phoneOf(account, { path: `/playlists/${evenings.id}` });

  await phone.tap("Send to screen");
  await row(phone, "Hall").click();
  await phone.tap("Open");
  await phone.see("Playing · 1 of 2 in Evenings");
  await wall.plays(ember);

  await phone.tap("Next");
  await phone.see("Playing · 2 of 2 in Evenings");
  await wall.shows(moss);
  await playsPast(phone.page, 0.5);

  await phone.tap("Pause");
  await until(async () => (await wall.record()).status === "paused");
  await phone.see("Paused · 2 of 2 in Evenings");
  const secondsIn = (video) => video.evaluate(({ currentTime }) => currentTime);
  const onWall = await secondsIn(wall.video(moss));
  assert.ok(Math.abs(onWall - (await secondsIn(phone.page.locator("video")))) < 1);
  await phone.see("2 of 2 works stored");
  await phone.see(/^Plays offline until \d+ \w+$/);

  await phone.tap("More");
  await phone.tap("Unpair");
  await phone.page
    .getByRole("dialog", { name: "Unpair Hall?" })
    .getByText("Unpair", { exact: true })
    .click();
  assert.match(await wall.code(), /^[A-Z2-9]{8}$/);
  assert.deepEqual(await listed(account, "/players"), []);
});

test("a control answers at once, goes back when no ack comes, and Retry sends it again", async () => {
  const account = await server.make.account();
  const wall = await scriptedWall(server, account, { acks: false });
  const phone = await detailOf(account, wall);

  await phone.radio("Fill").click();
  await wall.take("command");
  await checked(phone, "radio", "Fill").waitFor();

  await wall.flush();
  await server.clock.jump(COMMAND_TIMEOUT_MS);
  await phone.see("The screen didn't answer");
  await checked(phone, "radio", "Contain").waitFor();

  wall.acks = true;
  await phone.tap("Retry");
  await until(async () => (await account.api.get(wall.path)).body.fit === "fill");
  await checked(phone, "radio", "Fill").waitFor();
});

test("acceptance 7: capability hiding", async () => {
  const account = await server.make.account();
  const phone = await detailOf(account, await scriptedWall(server, account, { capabilities: [] }));

  await phone.heading("Capabilities").waitFor();
  await phone.radio("Cover").waitFor();
  for (const control of ["Schedules", "Group", "Rotation", "Store a playlist", "Device Admin"]) {
    assert.equal(await phone.text(control).count(), 0, control);
  }
  assert.equal(await phone.page.getByRole("alert").count(), 0);
});

test("what happens on a wall reaches the open app, and an offline wall takes no commands", async () => {
  const account = await server.make.account({ access: ["screens"] });
  const phone = await phoneOf(account, { path: "/screens" });
  await phone.see("Put art on your wall");

  const wall = await scriptedWall(server, account, { name: "Terrace" });
  await row(phone, "Terrace Online").waitFor();
  await command(account, wall, "setContent", { artworkId: ember.id });
  wall.send({ type: "status", status: "playing", nowPlaying: ember.id });
  await row(phone, "Terrace Ember").click();
  await phone.see("Playing");
  assert.equal(await phone.page.locator("video").count(), 0, "a still, without the view flag");

  await switchOff(account, wall);
  await phone.see(/^Offline · seen/);
  assert.ok(await phone.button("Pause").isDisabled());
  assert.ok(await phone.radio("Cover").isDisabled());
  await phone.tap("Back");
  await row(phone, "Terrace Offline").waitFor();
});

test("name, sound, label, city and stored playlists reach the wall", async () => {
  const account = await server.make.account();
  const { id } = await server.make.playlist(account, { name: "Spare", works: [moss] });
  const wall = await scriptedWall(server, account);
  const phone = await detailOf(account, wall);

  await phone.toggle("Sound").click();
  await row(phone, "Wall label", "switch").click();
  await row(phone, "City").click();
  await phone.page.getByRole("searchbox").fill("서울");
  await row(phone, "", "radio").first().click();
  await phone.tap("Store a playlist");
  await row(phone, "Spare", "checkbox").click();
  await phone.tap("Close");
  await phone.see("0 of 1 work stored");
  await phone.tap("More");
  await phone.tap("Rename");
  await phone.field("Name").fill("Stairs");
  await phone.tap("Save");
  await phone.heading("Stairs").waitFor();

  const state = await wall.stateWhere(({ name }) => name === "Stairs");
  assert.deepEqual(
    [state.sound, state.label, state.place.tz, state.storePlaylistIds],
    [true, false, "Asia/Seoul", [id]],
  );
});

test("among many screens, search finds one without its accent", async () => {
  const account = await server.make.account();
  for (const name of [..."ABCDEFGHIJ", "Café"]) {
    await account.api.post("/pairing", { code: (await registerDevice(server)).code, name });
  }
  const phone = await phoneOf(account, { path: "/screens" });

  await phone.field("Search screens").fill("cellar");
  await phone.see("No screens match");
  await phone.field("Search screens").fill("CAFE");
  await phone.see("Café");
  assert.equal(await phone.text(/^Offline/).count(), 1);
});
