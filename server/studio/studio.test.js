import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY } from "../../core/clock.js";
import { makeArtist, report, totalOf } from "../../test/artists/plays.js";
import { PASSWORD, signInToStudio, visitStudio } from "../../test/artists/studio.js";
import { startTestServer } from "../../test/server/harness.js";
import { updateAccount } from "../accounts/queries.js";
import { findWork } from "../catalogue/queries.js";

const t = await startTestServer();
after(() => t.close());

async function artistWith(reviewStatus, fields) {
  const artist = await makeArtist(t, [], { password: PASSWORD, ...fields });
  const work = await t.make.artwork({ title: "Brasa", artistId: artist.artistId, reviewStatus });
  const standing = async () => {
    const { title, reviewStatus: status } = await findWork(t.db, work.id);
    return `${title}: ${status}`;
  };
  return {
    artist,
    work,
    standing,
    path: `/studio/works/${work.id}`,
    studio: await signInToStudio(t, artist),
  };
}
const titled = (title) => ({ title, sourceLang: "en" });

test("only an artist signs in, and signing out or losing the flag ends it", async () => {
  const visitor = visitStudio(t);
  const signIn = (email, password = PASSWORD) =>
    visitor.post("/studio/sign-in", { email, password });
  const viewer = await t.make.account({ password: PASSWORD });
  const { artist, studio } = await artistWith("live");

  assert.equal((await visitor.get("/studio/statements")).path, "/studio/sign-in");
  assert.equal((await signIn(viewer.email)).status, 403);
  assert.match((await signIn(artist.email, "a guess")).html, /email or password is wrong/);
  assert.match((await signIn("nobody@example.com")).html, /email or password is wrong/);
  assert.equal((await signIn(` ${artist.email.toUpperCase()} `)).path, "/studio");
  assert.match(visitor.setCookie, /HttpOnly; SameSite=Lax/);

  const { cookie } = visitor;
  await visitor.post("/studio/sign-out");
  assert.equal((await visitor.get("/studio", { Cookie: cookie })).path, "/studio/sign-in");
  await updateAccount(t.db, artist.id, { access: { artist: false } });
  assert.equal((await studio.get("/studio")).path, "/studio/sign-in");
});

test("a form from another site changes nothing, and other sites cannot read or frame a page", async () => {
  const { studio, path, standing } = await artistWith("pending");
  for (const Origin of ["https://elsewhere.example", "null", ""]) {
    assert.equal((await studio.post(`${path}/withdraw`, {}, { Origin })).status, 403);
  }
  assert.equal(await standing(), "Brasa: pending");
  const { headers } = await studio.get(path);
  assert.equal(headers.get("Access-Control-Allow-Origin"), null);
  assert.match(headers.get("Content-Security-Policy"), /frame-ancestors 'none'/);
});

test("pages are in the account's language, and the browser's before signing in", async () => {
  const { studio } = await artistWith("live", { locale: "de" });
  const japanese = { "Accept-Language": "ja-JP" };
  assert.match((await studio.get("/studio", japanese)).html, /<html lang="de">/);
  assert.match((await visitStudio(t).get("/studio/sign-in", japanese)).html, /<html lang="ja">/);
});

test("edited text stays text, and a refused form keeps what was typed", async () => {
  const { studio, path } = await artistWith("pending");
  const saved = await studio.post(path, titled('"><script>x</script>'));
  assert.ok(saved.html.includes("&quot;&gt;&lt;script&gt;x") && !saved.html.includes("<script>x"));

  const refused = await studio.post(path, { ...titled(" "), description: "Long, careful words" });
  assert.equal(refused.status, 400);
  assert.match(refused.html, /Fill this in[^]*Long, careful words/);
});

test("text that was not reviewed never goes live", async () => {
  const { studio, path, standing, work } = await artistWith("approved");
  await studio.post(path, titled("Brasa"));
  assert.equal(await standing(), "Brasa: approved");
  await studio.post(path, titled("Cinza"));
  assert.equal(await standing(), "Cinza: pending");

  await assert.rejects(t.admin("review", "live", work.id), /Approve it again first/);
  await t.admin("review", "approve", work.id);
  await t.admin("review", "live", work.id);
  assert.equal((await studio.post(path, titled("Anything"))).status, 409);
  assert.equal(await standing(), "Cinza: live");
});

test("a withdrawn submission is out of the operator's hands until it is submitted again", async () => {
  const { studio, path, standing, work } = await artistWith("pending");
  await studio.post(`${path}/withdraw`);
  await assert.rejects(t.admin("review", "live", work.id), /artist withdrew/);
  await studio.upload(`${path}/resubmit`, titled("Brasa II"));
  assert.equal(await standing(), "Brasa II: pending");
});

test("a statement is a page and a CSV for its artist, and like their works for no other", async () => {
  const { studio, path, work } = await artistWith("live");
  await report(await t.make.account(), [totalOf(work, 600, t.clock.now())]);
  t.clock.jump(30 * DAY);
  const { json } = await t.admin("settle", "2027-03", "--pool", "5.000", "--currency", "KWD");
  const statement = `/studio/statements/${json.statements[0].id}`;

  assert.match((await studio.get(statement)).html, /Statement for March 2027[^]*KWD\s5\.000/);
  const csv = await studio.get(`${statement}/csv`);
  assert.match(csv.headers.get("Content-Disposition"), /oriel-2027-03\.csv/);
  assert.equal(csv.html.split("\n")[1], "2027-03,Brasa,2027-03,600,5.000,KWD");

  const rival = (await artistWith("live")).studio;
  for (const page of [statement, `${statement}/csv`, path])
    assert.equal((await rival.get(page)).status, 404);
  for (const action of ["", "/withdraw", "/resubmit"]) {
    assert.equal((await rival.post(path + action, titled("Mine"))).status, 404);
  }
});
