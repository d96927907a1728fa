import assert from "node:assert/strict";
import { test } from "node:test";
import { setScene } from "./harness/scene.js";

const { server, phoneOf } = await setScene();
const works = [];
for (const title of ["Dunes", "Ember", "Koi"]) works.push(await server.make.artwork({ title }));
const STILL = { reducedMotion: "reduce" };

const row = (phone, name) => phone.page.getByRole("button", { name: new RegExp(`^${name}`) });

/** Does something that saves the playlist, and returns its titles as the server then has them. */
async function savedOrder(phone, action) {
  const isPlaylistWrite = (response) =>
    response.url().includes("/playlists/") &&
    ["POST", "PATCH", "DELETE"].includes(response.request().method());
  const [response] = await Promise.all([phone.page.waitForResponse(isPlaylistWrite), action()]);
  return (await response.json()).items.map(({ artwork }) => artwork?.title);
}

async function drag(phone, from, to) {
  const handles = phone.page.getByTestId("drag-handle");
  await handles.nth(from).hover();
  const target = await handles.nth(to).boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(target.x + 20, target.y + 50, { steps: 20 });
  await phone.page.mouse.up();
}

test("acceptance 3: playlist lifecycle", async () => {
  const phone = await phoneOf(await server.make.account(), STILL);
  await phone.tab("Playlists");
  await phone.see("Save works here");
  await phone.tap("Create");
  await phone.field("Name").press("Enter");
  await phone.see("Enter a name of 1 to 60 characters");
  await phone.field("Name").fill("Lobby");
  await phone.tap("Create");
  await phone.see("0 works");

  await phone.tab("Discover");
  for (const title of ["Dunes", "Ember"]) {
    await row(phone, title).click();
    await phone.tap("Add to playlist");
    await row(phone, "Lobby").click();
    await phone.tap("Back");
  }

  await phone.tab("Playlists");
  await row(phone, "Lobby 2 works").click();
  assert.deepEqual(await savedOrder(phone, () => drag(phone, 0, 1)), ["Ember", "Dunes"]);

  await phone.tap("More");
  await phone.tap("Delete playlist");
  await phone.tap("Delete");
  await phone.see("Save works here");
});

test("a playlist is reordered without dragging, trimmed with Undo, renamed and timed", async () => {
  const account = await server.make.account();
  const { id } = await server.make.playlist(account, { works });
  const phone = await phoneOf(account, { path: `/playlists/${id}`, ...STILL });

  await phone.tap("Options for Koi");
  await phone.heading("Koi").and(phone.page.locator(":focus")).waitFor();
  assert.deepEqual(await savedOrder(phone, () => phone.tap("Move up")), ["Dunes", "Koi", "Ember"]);
  await phone.button("Options for Koi").and(phone.page.locator(":focus")).waitFor();

  await phone.tap("Options for Koi");
  assert.deepEqual(await savedOrder(phone, () => phone.tap("Remove")), ["Dunes", "Ember"]);
  assert.deepEqual(await savedOrder(phone, () => phone.tap("Undo")), ["Dunes", "Koi", "Ember"]);

  await phone.tap("Once through");
  await phone.radio("5 min each").click();
  await phone.tap("More");
  await phone.tap("Rename");
  await phone.field("Name").fill("<b>Evenings</b> {{name}} $t(common.back)");
  await phone.tap("Save");
  await phone.heading("<b>Evenings</b> {{name}} $t(common.back)").waitFor();
  assert.equal((await account.api.get(`/playlists/${id}`)).body.stayMinutes, 5);

  await phone.tap("More");
  await phone.tap("Delete playlist");
  await phone.see("Delete “<b>Evenings</b> {{name}} $t(common.back)”?");
});

test("a refused edit goes back and offers Retry, and a withdrawn work says so", async () => {
  const account = await server.make.account();
  const gone = await server.make.artwork();
  const { id } = await server.make.playlist(account, { works: [works[0], gone] });
  await server.db.run("UPDATE artworks SET review_status = 'withdrawn' WHERE id = $1", [gone.id]);
  const phone = await phoneOf(account, { path: `/playlists/${id}`, ...STILL });
  await phone.see("No longer available");

  const failure = {
    status: 500,
    headers: { "access-control-allow-origin": "*" },
    json: { error: { code: "internal" } },
  };
  await phone.page.route("**/items/*", (route) => route.fulfill(failure), { times: 1 });
  await phone.tap("Options for Dunes");
  await phone.tap("Remove");
  await phone.see("Something went wrong. Try again.");
  await phone.button("Options for Dunes").waitFor();
  assert.deepEqual(await savedOrder(phone, () => phone.tap("Retry")), [undefined]);
});
