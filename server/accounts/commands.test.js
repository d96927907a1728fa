import assert from "node:assert/strict";
import { after, test } from "node:test";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { mailedToken } from "../../test/server/mail.js";
import { runCommand } from "../cli/program.js";

const t = await startTestServer();
after(() => t.close());

const listed = async (email) => (await t.admin("list")).json.find((row) => row.email === email);

test("invite gives view access to the standard tier for a year", async () => {
  const { json, text } = await t.admin("invite", "Kim Lee <Kim@Example.com>");
  assert.equal(text, "Invited kim@example.com. Access view, tiers standard, until 2028-03-10.");
  assert.equal(json.locale, "en");
  assert.equal(t.mailbox.at(-1).subject, "Your invitation to Oriel");
});

test("invite reads its options as people write them", async () => {
  const { json } = await t.admin(
    ...["invite", "lin@example.com", "--access", "View; SCREENS", "--tiers", "Standard, premium"],
    ...["--until", "31 March 2029", "--locale", "zh_TW", "--screen-limit", "1,000"],
  );
  assert.deepEqual(json.access, { view: true, screens: true, artist: false });
  assert.deepEqual(json.tiers, ["standard", "premium"]);
  assert.equal(json.viewingAccessUntil.toISOString(), "2029-03-31T23:59:59.999Z");
  assert.equal(json.locale, "zh-Hant");
  assert.equal(json.screenLimit, 1000);
});

test("bad input names its cause and invites nobody", async () => {
  const invite = (...options) => t.admin("invite", "bad@example.com", ...options);
  await assert.rejects(t.admin("invite", "nobody"), /"nobody" is not an email address/);
  await assert.rejects(invite("--access", "veiw"), /"veiw" is not one of view, screens, artist/);
  await assert.rejects(invite("--until", "03/04/2028"), /could be 2028-04-03 or 2028-03-04/);
  await assert.rejects(invite("--artist", crypto.randomUUID()), /No artist has the id/);
  assert.equal(await listed("bad@example.com"), undefined);
});

test("an invitation that cannot be mailed leaves no account or artist behind", async () => {
  const mailer = { send: () => Promise.reject(new Error("connection refused")) };
  const argv = ["invite", "lost@example.com", "--artist", "Lost Studio"];
  await assert.rejects(
    runCommand(argv, () => ({ ...t.services, mailer })),
    /connection refused/,
  );
  assert.equal(await listed("lost@example.com"), undefined);
  assert.doesNotMatch((await t.admin("list", "artists")).text, /Lost Studio/);
});

test("an account in use is not invited again", async () => {
  const { email } = await t.make.account({ password: "already chosen" });
  await assert.rejects(t.admin("invite", email), /already has an account/);
});

test("an artist who has an account is linked to another only by id", async () => {
  const first = await t.admin("invite", "mul@example.com", "--artist", "Studio Mul");
  assert.match(first.text, /Created the new artist Studio Mul/);
  assert.equal(first.json.access.artist, true);

  const inviteSecond = (...options) => t.admin("invite", "partner@example.com", ...options);
  await assert.rejects(inviteSecond("--artist", " studio  MUL"), /already has an account/);
  await assert.rejects(inviteSecond("--name", "Studio Mul", "--access", "artist"), /give --artist/);
  const second = await inviteSecond("--artist", first.json.artistId);
  assert.match(second.text, /Linked to the artist Studio Mul/);
});

test("access changes what it names and keeps the rest", async () => {
  const { api, email } = await t.make.account();
  const before = (await api.get("/me")).body;
  await t.admin("access", email, "--tiers", "premium");
  assert.deepEqual((await api.get("/me")).body, { ...before, tiers: ["premium"] });
  await assert.rejects(t.admin("access", "who@example.com"), /No account has the address/);
});

test("revoke locks every work at once, and access restores the account whole", async () => {
  const account = await t.make.account();
  const work = await t.make.artwork();
  await t.make.playlist(account, { works: [work] });
  const best = async () => (await account.api.get(`/artworks/${work.id}/media`)).body.kind;

  await t.admin("revoke", account.email);
  assert.equal(await best(), "preview");
  assert.equal(outcome(await account.api.get("/playlists")), "403 missing_access");

  await t.admin("access", account.email, "--access", "view", "--until", "2030-01-01");
  assert.equal(await best(), "full");
  assert.equal((await account.api.get("/playlists")).body.items[0].itemCount, 1);
});

test("revoke cancels an unused invitation, and Forgot password does not renew it", async () => {
  const email = "withdrawn@example.com";
  await t.admin("invite", email);
  await t.admin("revoke", email);
  await t.api.post("/auth/forgot", { email });
  await t.server.settled();

  const body = { token: mailedToken(t.mailbox, email), password: "a fine password" };
  assert.equal(outcome(await t.api.post("/auth/invite/accept", body)), "410 invite_expired");
});

test("delete-account asks to be sure", async () => {
  const { email } = await t.make.account();
  await assert.rejects(t.admin("delete-account", email), /Add --yes/);
  assert.ok(await listed(email));
  await t.admin("delete-account", email, "--yes");
  assert.equal(await listed(email), undefined);
});

test("a list keeps people's names from steering the terminal", async () => {
  await t.make.account({ displayName: "Eve\u001b[2J" });
  assert.match((await t.admin("list")).text, /Eve \[2J/);
});
