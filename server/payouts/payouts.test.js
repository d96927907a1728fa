import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pino } from "pino";
import { DAY } from "../../core/clock.js";
import { makeArtist, report, totalOf } from "../../test/artists/plays.js";
import { PASSWORD, signInToStudio } from "../../test/artists/studio.js";
import { startTestServer } from "../../test/server/harness.js";
import { deleteAccount } from "../accounts/queries.js";
import { profileInput } from "./profileInput.js";
import { seal, unseal } from "./seal.js";

const logged = [];
const t = await startTestServer({
  log: pino({ level: "trace" }, { write: (line) => logged.push(line) }),
});
after(() => t.close());

const IBAN = "DE89370400440532013000";
const PROFILE = { payeeName: "Inês Norte", country: "DE", currency: "EUR", account: IBAN };
const norte = await makeArtist(t, ["Brasa"], { artist: "Atelier Norte", password: PASSWORD });
const studio = await signInToStudio(t, norte);
const storedProfiles = () => t.db.rows("SELECT sealed FROM payout_profiles");

test("an IBAN is read however it is typed, and other countries give a number and a bank", () => {
  const read = (fields) => {
    const { data, error } = profileInput.safeParse({ ...PROFILE, ...fields });
    return data?.account ?? `${error.issues[0].path}: ${error.issues[0].message}`;
  };
  for (const account of [
    IBAN,
    "de89 3704 0044 0532 0130 00",
    "IBAN: DE89-3704-0044-0532-0130-00",
  ]) {
    assert.equal(read({ account }), IBAN);
  }
  assert.equal(read({ account: IBAN.replace("89", "98") }), "account: iban");
  assert.equal(read({ account: "0532013000" }), "account: iban");
  assert.equal(read({ bic: "coba de ff" }), IBAN);
  assert.equal(read({ bic: "COBA" }), "bic: bic");
  assert.equal(read({ country: "KR", account: "012-345-678901" }), "bank: required");
  assert.equal(read({ country: "KR", account: "012-345-678901", bank: "국민" }), "012345678901");
});

test("a sealed profile opens only with its key and for its artist", () => {
  const owner = { payoutKey: "one key", artistId: "norte" };
  const sealed = seal(PROFILE, owner);
  assert.deepEqual(unseal(sealed, owner), PROFILE);
  assert.equal(unseal(sealed, { ...owner, payoutKey: "another key" }), null);
  assert.equal(unseal(sealed, { ...owner, artistId: "mul" }), null);
});

test("saving needs the password and sends a mail; the number is encrypted, masked and unlogged", async () => {
  const refused = await studio.post("/studio/payout", { ...PROFILE, password: "a wrong guess" });
  assert.equal(refused.status, 403);
  assert.ok(refused.html.includes("Inês Norte") && !refused.html.includes("a wrong guess"));
  assert.deepEqual(await storedProfiles(), []);

  const { html } = await studio.post("/studio/payout", { ...PROFILE, password: PASSWORD });
  await t.server.settled();
  const [[{ sealed }], [mail]] = [await storedProfiles(), t.mailbox];
  assert.deepEqual([mail.to, mail.subject], [norte.email, "Your payout profile was changed"]);
  assert.ok(html.includes("•••• 3000"));
  for (const place of [html, sealed, mail.text, mail.html, logged.join()])
    assert.ok(!place.includes("0532013000"));
});

test("the export has bank details only on request, and names artists who have none", async () => {
  const mul = await makeArtist(t, ["Silk"], { artist: "Studio Mul" });
  const totals = [norte, mul].map(({ works }) => totalOf(works[0], 60, t.clock.now()));
  await report(await t.make.account(), totals);
  t.clock.jump(30 * DAY);
  await t.admin("settle", "2027-03", "--pool", "10", "--currency", "EUR");

  assert.ok(!JSON.stringify(await t.admin("export", "2027-03")).includes(IBAN));
  const { text, notice } = await t.admin("export", "2027-03", "--payout");
  assert.ok(text.includes(`Inês Norte,DE,EUR,${IBAN}`));
  assert.ok(notice.includes("Studio Mul") && !notice.includes("Atelier Norte"));
});

test("without PAYOUT_KEY, profiles are off", async (context) => {
  const keyless = await startTestServer({ beside: t, env: { PAYOUT_KEY: "" } });
  context.after(() => keyless.close());
  const visitor = await signInToStudio(keyless, norte);
  assert.match((await visitor.get("/studio/payout")).html, /keep bank details/);
  assert.equal(
    (await visitor.post("/studio/payout", { ...PROFILE, password: PASSWORD })).status,
    404,
  );
  await assert.rejects(keyless.admin("export", "2027-03", "--payout"), /PAYOUT_KEY/);
});

test("deleting the account takes its bank details and leaves closed statements", async () => {
  await deleteAccount(t.db, norte.id);
  assert.deepEqual(await storedProfiles(), []);
  assert.match((await t.admin("statements", "2027-03")).text, /Atelier Norte +€5\.00/);
});
