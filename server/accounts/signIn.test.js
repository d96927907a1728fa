import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../core/clock.js";
import { until } from "../../test/screens/sockets.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { mailedToken } from "../../test/server/mail.js";
import { replacePassword } from "./passwordLinks.js";
import { hashPassword } from "./passwords.js";

const t = await startTestServer({ env: { TRUST_PROXY: "1" } });
after(() => t.close());

const password = "a long enough password";
const signIn = (email, guess = password, headers) =>
  t.api.post("/auth/login", { email, password: guess }, headers);
const accept = (token, chosen = password) =>
  t.api.post("/auth/invite/accept", { token, password: chosen });

async function invite(email, ...options) {
  await t.admin("invite", email, ...options);
  return mailedToken(t.mailbox, email);
}

async function forgot(email) {
  const answer = await t.api.post("/auth/forgot", { email });
  await t.server.settled();
  return answer;
}

test("an invitation sets a password and signs in", async () => {
  const token = await invite("ada@example.com", "--name", "Ada");
  assert.equal(outcome(await signIn("ada@example.com")), "401 invalid_credentials");

  const checked = await t.api.post("/auth/invite/check", { token });
  assert.deepEqual(checked.body, {
    email: "ada@example.com",
    displayName: "Ada",
    purpose: "invite",
  });

  const { body: session } = await accept(token);
  const me = await t.as(session.token).get("/me");
  assert.deepEqual(me.body, session.user);
  assert.deepEqual(me.body.access, { view: true, screens: false, artist: false });
  assert.equal(me.headers.get("X-Server-Time"), String(t.clock.now()));
});

test("an invitation works once, also when two requests race", async () => {
  const token = await invite("twice@example.com");
  const answers = await Promise.all([accept(token), accept(token, "another password")]);
  assert.deepEqual(answers.map(outcome).sort(), ["200", "410 invite_expired"]);
});

test("a password that is too short leaves the invitation unused", async () => {
  const token = await invite("short@example.com");
  assert.equal((await accept(token, "short")).body.error.field, "password");
  assert.equal(outcome(await accept(token)), "200");
});

test("an invitation ends after a week, or when a new one is sent", async () => {
  const first = await invite("late@example.com");
  const second = await invite("late@example.com");
  assert.equal(outcome(await accept(first)), "410 invite_expired");
  t.clock.jump(7 * DAY);
  assert.equal(outcome(await accept(second)), "410 invite_expired");
});

test("the mailed link leads to a page that opens the app, and opening it uses nothing up", async () => {
  const token = await invite("page@example.com", "--name", "<b>Bo</b>");
  assert.match(t.mailbox.at(-1).html, /&lt;b&gt;Bo/);

  const page = await t.api.get(`/invite?token=${token}`);
  assert.ok(page.body.includes(`href="oriel://invite?token=${token}"`));
  assert.equal(outcome(await accept(token)), "200");

  const spent = await t.api.get(`/invite?token=${token}`);
  assert.equal(spent.status, 410);
  assert.match(spent.body, /This link no longer works/);
});

test("an address with capitals and spaces is the same account", async () => {
  const account = await t.make.account({ email: "name@example.com", password });
  assert.equal((await signIn(" Name@Example.com ")).body.user.id, account.id);
});

test("a password matches however the keyboard composed its letters", async () => {
  const { email } = await t.make.account({ password: "crème brûlée".normalize("NFC") });
  assert.equal(outcome(await signIn(email, "crème brûlée".normalize("NFD"))), "200");
});

test("no answer tells whether an address has an account", async () => {
  const { email } = await t.make.account({ password });
  const essence = ({ status, body }) => ({ status, body });
  assert.deepEqual(essence(await signIn("no@example.com")), essence(await signIn(email, "wrong")));

  const mails = t.mailbox.length;
  assert.deepEqual(essence(await forgot("no@example.com")), essence(await forgot(email)));
  assert.deepEqual(
    t.mailbox.slice(mails).map((mail) => mail.to),
    [email],
  );
});

test("ten guesses at an address are all that parallel requests get", async () => {
  const { email } = await t.make.account({ password });
  const answers = await Promise.all(
    Array.from({ length: 16 }, (_, i) => signIn(email, `guess ${i}`)),
  );
  assert.equal(answers.filter(({ status }) => status === 401).length, 10);

  const refused = await signIn(email);
  assert.equal(outcome(refused), "429 rate_limited");
  assert.equal(refused.headers.get("Retry-After"), "900");
  t.clock.jump(15 * MINUTE);
  assert.equal(outcome(await signIn(email)), "200");
});

test("one network's failures are limited across addresses, and hinder no other network", async () => {
  const { email } = await t.make.account({ password });
  const from = (address) => ({ "X-Forwarded-For": address });
  await Promise.all(
    Array.from({ length: 100 }, (_, i) => signIn("x@example.com", "no", from(`2001:db8::${i}`))),
  );
  assert.equal(
    outcome(await signIn(email, password, from("2001:db8:0:0:f::"))),
    "429 rate_limited",
  );
  assert.equal(outcome(await signIn(email, password, from("2001:db8:0:1::1"))), "200");
});

test("a reset link replaces the password and ends every earlier session", async () => {
  const account = await t.make.account({ password });
  await forgot(account.email);
  assert.equal(outcome(await account.api.get("/me")), "200");

  await accept(mailedToken(t.mailbox, account.email), "the new password");
  assert.equal(outcome(await account.api.get("/me")), "401 unauthorized");
  assert.equal(outcome(await signIn(account.email)), "401 invalid_credentials");
  assert.equal(outcome(await signIn(account.email, "the new password")), "200");
});

test("a sign-in under way while the password is replaced gets no session", async () => {
  const { id, email } = await t.make.account({ password });
  let racing;
  await t.db.transaction(async (tx) => {
    await replacePassword(tx, id, await hashPassword("the new password"));
    racing = signIn(email);
    await until(() =>
      t.db.row("SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'", [
        t.database.name,
      ]),
    );
  });
  assert.equal(outcome(await racing), "401 invalid_credentials");
});

test("a reset link lasts an hour, and an address gets five in that time", async () => {
  const { email } = await t.make.account({ password });
  for (let i = 0; i < 5; i += 1) await forgot(email);
  assert.equal(outcome(await forgot(email)), "429 rate_limited");
  t.clock.jump(HOUR);
  assert.equal(outcome(await accept(mailedToken(t.mailbox, email))), "410 invite_expired");
});

test("signing out ends that session alone", async () => {
  const account = await t.make.account({ password });
  const other = t.as((await signIn(account.email)).body.token);
  assert.equal(outcome(await account.api.post("/auth/logout")), "204");
  assert.equal(outcome(await account.api.get("/me")), "401 unauthorized");
  assert.equal(outcome(await other.get("/me")), "200");
});

test("a session lasts as long as it is used, and ends after half a year unused", async () => {
  const [regular, absent] = [await t.make.account(), await t.make.account()];
  t.clock.jump(179 * DAY);
  await regular.api.get("/me");
  t.clock.jump(179 * DAY);
  assert.equal(outcome(await regular.api.get("/me")), "200");
  assert.equal(outcome(await absent.api.get("/me")), "401 unauthorized");
});

test("the database holds no token or password as it was sent", async () => {
  const link = await invite("secret@example.com");
  const { token } = await t.make.account({ password });
  const { rows } = await t.db.query(
    `SELECT encode(token_hash, 'escape') FROM sessions UNION
     SELECT encode(token_hash, 'escape') FROM password_links UNION SELECT password_hash FROM users`,
  );
  for (const secret of [link, token, password]) assert.ok(!JSON.stringify(rows).includes(secret));
});

test("expired sessions, links and counters are pruned", async () => {
  const tables = ["sessions", "password_links", "rate_limits"];
  const filled = async (table) => (await t.db.query(`SELECT FROM ${table}`)).rowCount > 0;
  await signIn("pruned@example.com");
  assert.deepEqual(await Promise.all(tables.map(filled)), [true, true, true]);

  t.clock.jump(181 * DAY);
  await t.server.settled();
  assert.deepEqual(await Promise.all(tables.map(filled)), [false, false, false]);
});
