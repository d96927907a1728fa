import assert from "node:assert/strict";
import { after, test } from "node:test";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());

const password = "the present password";

test("people change their own name and language, and nothing else", async () => {
  const { api } = await t.make.account({ access: ["view"] });
  const before = (await api.get("/me")).body;
  await api.patch("/me", {
    displayName: " 민서 ",
    locale: "ko",
    access: { screens: true },
    tiers: ["premium"],
    screenLimit: 9999,
  });
  assert.deepEqual((await api.get("/me")).body, { ...before, displayName: "민서", locale: "ko" });
  assert.equal(outcome(await api.patch("/me", { locale: "tlh" })), "400 invalid_input");
});

test("changing the password keeps this session and ends the others", async () => {
  const { api, email } = await t.make.account({ password });
  const other = t.as((await t.api.post("/auth/login", { email, password })).body.token);
  const change = (currentPassword) =>
    api.post("/me/password", { currentPassword, newPassword: "the next password" });

  assert.equal(outcome(await change("not it")), "403 wrong_password");
  assert.equal(outcome(await change(password)), "204");
  assert.equal(outcome(await api.get("/me")), "200");
  assert.equal(outcome(await other.get("/me")), "401 unauthorized");
  const signedIn = await t.api.post("/auth/login", { email, password: "the next password" });
  assert.equal(outcome(signedIn), "200");
});

test("whoever picks up a signed-in phone gets ten guesses at its password", async () => {
  const { api } = await t.make.account({ password });
  await Promise.all(Array.from({ length: 10 }, () => api.delete("/me", { password: "guess" })));
  assert.equal(outcome(await api.delete("/me", { password })), "429 rate_limited");
});

test("deleting an account takes its playlists, screens and schedules, and leaves its art", async () => {
  const account = await t.make.account({ password, access: ["view", "screens", "artist"] });
  const work = await t.make.artwork({ artistId: account.artistId });
  const playlist = await t.make.playlist(account, { works: [work] });
  const screen = await t.make.screen(account);
  await t.make.schedule(account, { screen, playlist });

  assert.equal(outcome(await account.api.delete("/me", { password: "no" })), "403 wrong_password");
  assert.equal(outcome(await account.api.delete("/me", { password })), "204");

  assert.equal(outcome(await account.api.get("/me")), "401 unauthorized");
  assert.equal(outcome(await screen.api.get("/weather")), "401 unauthorized");
  for (const table of ["playlists", "players", "schedules"]) {
    assert.equal((await t.db.query(`SELECT FROM ${table}`)).rowCount, 0, table);
  }
  const visitor = await t.make.account();
  assert.equal(outcome(await visitor.api.get(`/artworks/${work.id}`)), "200");
});
