import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE, SECOND } from "../../core/clock.js";
import { pairVendorPlayer } from "../../test/os/vendorPlayer.js";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());
const owner = await t.make.account({ password: "north window" });

async function playerWithPin(pin = "2468") {
  const paired = await pairVendorPlayer(t, owner);
  const { body } = await paired.admin.setPin(pin);
  return { ...paired, token: body.adminToken };
}

test("the PIN is kept only as a hash of its salted digest, and never sent back", async () => {
  const [{ admin, player }, other] = [await playerWithPin(), await playerWithPin()];
  const record = await admin.read();
  const { pinDigest } = await admin.pinBody("2468");
  const stored = await t.db.row("SELECT * FROM admin_settings WHERE player_id = $1", [player.id]);

  assert.equal(record.pinSet, true);
  assert.notEqual(record.pinSalt, (await other.admin.read()).pinSalt);
  assert.match(stored.pinHash, /^\$argon2/);
  assert.doesNotMatch(JSON.stringify(record), /argon2/);
  assert.ok(!JSON.stringify([record, stored]).includes(pinDigest));
});

test("once a PIN is set, every admin change, update and unpairing needs its token", async () => {
  const { admin, player, token } = await playerWithPin();
  const update = (headers) =>
    owner.api.post(`/players/${player.id}/commands`, { kind: "applyUpdate" }, headers);
  const refusals = [
    await admin.change({ autoRecovery: false }),
    await admin.change({ autoRecovery: false }, "nonsense"),
    await admin.setPin("1111"),
    await owner.api.delete(`${admin.path}/pin`),
    await update(),
    await owner.api.delete(`/players/${player.id}`),
  ];
  for (const answer of refusals) assert.equal(outcome(answer), "403 pin_required");

  assert.equal((await admin.change({ autoRecovery: false }, token)).body.autoRecovery, false);
  assert.equal(outcome(await update(admin.headers(token))), "409 player_offline");
  const unpaired = await owner.api.delete(`/players/${player.id}`, undefined, admin.headers(token));
  assert.equal(outcome(unpaired), "204");
  assert.equal(await t.db.run("SELECT FROM admin_settings WHERE player_id = $1", [player.id]), 0);
});

test("a token is good for one player, five minutes and one PIN", async () => {
  const [{ admin, token }, other] = [await playerWithPin(), await playerWithPin()];
  assert.equal(outcome(await other.admin.change({}, token)), "403 pin_required");

  t.clock.jump(5 * MINUTE - SECOND);
  assert.equal(outcome(await admin.change({}, token)), "200");
  t.clock.jump(SECOND);
  assert.equal(outcome(await admin.change({}, token)), "403 pin_required");
  assert.equal(outcome(await admin.change({}, `9${token}`)), "403 pin_required");

  const { adminToken } = (await admin.unlock("2468")).body;
  await admin.setPin("13571357", adminToken);
  assert.equal(outcome(await admin.change({}, adminToken)), "403 pin_required");
  assert.equal(outcome(await admin.unlock("2468")), "403 wrong_pin");
  assert.equal(outcome(await admin.unlock("13571357")), "200");
});

test("three wrong tries lock even the right PIN for 60 seconds, through a restart", async () => {
  const { admin } = await playerWithPin();
  for (const triesLeft of [2, 1, 0]) {
    assert.equal((await admin.unlock("0000")).body.error.triesLeft, triesLeft);
  }
  assert.equal(Date.parse((await admin.read()).lockedUntil), t.clock.now() + 60 * SECOND);

  await t.restart();
  t.clock.jump(59 * SECOND);
  const locked = await admin.unlock("2468");
  assert.deepEqual([outcome(locked), locked.headers.get("Retry-After")], ["429 pin_locked", "1"]);
  t.clock.jump(SECOND);
  assert.equal(outcome(await admin.unlock("2468")), "200");
});

test("the right PIN forgives earlier wrong tries", async () => {
  const { admin } = await playerWithPin();
  for (const pin of ["0000", "0000", "2468"]) await admin.unlock(pin);
  assert.equal((await admin.unlock("0000")).body.error.triesLeft, 2);
});

test("parallel guesses through two servers get three tries between them", async (context) => {
  const second = await startTestServer({ beside: t });
  context.after(() => second.close());
  const { admin } = await playerWithPin();
  const guess = await admin.pinBody("0000");
  const phones = Array(8)
    .fill([owner.api, second.as(owner.token)])
    .flat();

  const answers = await Promise.all(phones.map((api) => api.post(`${admin.path}/unlock`, guess)));
  const expected = [...Array(3).fill("403 wrong_pin"), ...Array(13).fill("429 pin_locked")];
  assert.deepEqual(answers.map(outcome).sort(), expected);
});

test("a PIN is removed with its token", async () => {
  const { admin, token } = await playerWithPin();
  await owner.api.delete(`${admin.path}/pin`, undefined, admin.headers(token));
  assert.equal(outcome(await admin.change({ autoRecovery: false })), "200");
  assert.equal(outcome(await admin.unlock("2468")), "409 pin_not_set");
});

test("the account's password resets a forgotten PIN, also while it is locked", async () => {
  const { admin } = await playerWithPin();
  for (const pin of ["0000", "1111", "2222"]) await admin.unlock(pin);
  const reset = (password) => owner.api.post(`${admin.path}/pin/reset`, { password });

  assert.equal(outcome(await reset("south door")), "403 wrong_password");
  assert.equal((await admin.read()).pinSet, true);
  assert.equal(outcome(await reset("north window")), "204");
  const { pinSet, lockedUntil } = await admin.read();
  assert.deepEqual({ pinSet, lockedUntil }, { pinSet: false, lockedUntil: null });
});

test("a bare PIN is refused, and costs no try", async () => {
  const { admin } = await playerWithPin();
  const bare = await owner.api.post(`${admin.path}/unlock`, { pinDigest: "2468" });
  assert.equal(outcome(bare), "400 invalid_input");
  assert.equal((await admin.unlock("0000")).body.error.triesLeft, 2);
});
