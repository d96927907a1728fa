import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { DAY } from "../../core/clock.js";
import { makeArtist, pairScreen, report, totalOf } from "../../test/artists/plays.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { deleteAccount, updateAccount } from "../accounts/queries.js";
import { recordReport } from "./recordReport.js";

const t = await startTestServer();
after(() => t.close());

const HOURS = 3600;
const today = (work, seconds) => totalOf(work, seconds, t.clock.now());
const figures = ({ plays, seconds, screens }) => ({ plays, seconds, screens });

async function monthsOf(artist, work) {
  return (await artist.api.get(work ? `/artist/works/${work.id}` : "/artist/results")).body.months;
}
const thisMonth = async (artist, work) => figures((await monthsOf(artist, work)).at(-1));

async function cast() {
  const artist = await makeArtist(t, ["Dawn", "Dusk"], { access: ["artist", "view", "screens"] });
  const venue = await t.make.account();
  const [dawn, dusk] = artist.works;
  return { artist, dawn, dusk, venue, screen: await pairScreen(t, venue) };
}

test("one report sent three times, even at once, is counted once", async () => {
  const { artist, dawn, screen } = await cast();
  const counterId = randomUUID();
  await Promise.all([1, 2, 3].map(() => report(screen, [today(dawn, 90)], counterId)));
  assert.deepEqual(await thisMonth(artist), { plays: 3, seconds: 90, screens: 1 });
});

test("repeated or reordered reports change nothing, also past 24 hours", async () => {
  const total = fc.tuple(fc.nat(1), fc.nat(20 * HOURS));
  const reports = fc.array(fc.tuple(fc.nat(2), fc.array(total, { maxLength: 3 })), {
    minLength: 2,
    maxLength: 5,
  });
  const orders = reports.chain((once) =>
    fc.tuple(
      fc.constant(once),
      fc.shuffledSubarray([...once, ...once], { minLength: 2 * once.length }),
    ),
  );

  async function resultsAfter(sent) {
    const { artist, venue, screen } = await cast();
    const counters = [screen, screen, venue].map((reporter) => ({ reporter, id: randomUUID() }));
    for (const [counter, totals] of sent) {
      const { reporter, id } = counters[counter];
      await report(
        reporter,
        totals.map(([work, seconds]) => today(artist.works[work], seconds)),
        id,
      );
    }
    return Promise.all([null, ...artist.works].map((work) => monthsOf(artist, work)));
  }

  const holds = fc.asyncProperty(orders, async ([once, shuffled]) => {
    assert.deepEqual(await resultsAfter(shuffled), await resultsAfter(once));
  });
  await fc.assert(holds, { seed: 6, numRuns: 12 });
});

test("a screen counts once for its artist, however many works it shows, and a phone never", async () => {
  const { artist, dawn, dusk, venue, screen } = await cast();
  await report(screen, [today(dawn, 60), today(dusk, 60)]);
  await report(await pairScreen(t, venue), [today(dawn, 30), today(dusk, 0)]);
  await report(venue, [today(dusk, 300)]);

  assert.deepEqual(await thisMonth(artist), { plays: 15, seconds: 450, screens: 2 });
  assert.deepEqual((await monthsOf(artist, dusk)).at(-1), {
    month: "2027-03",
    plays: 12,
    seconds: 360,
    screens: 1,
    wall: { plays: 2, seconds: 60 },
    phone: { plays: 10, seconds: 300 },
  });
});

test("many accounts reporting the same works at once are all counted", async () => {
  const { artist, dawn, dusk } = await cast();
  const viewers = await Promise.all(Array.from({ length: 20 }, () => t.make.account()));
  const totals = [today(dawn, 30), today(dusk, 30)];
  await Promise.all(
    viewers.map((viewer, i) => report(viewer, i % 2 ? totals : totals.toReversed())),
  );
  assert.equal((await thisMonth(artist)).plays, 40);
});

test("one screen, or all of an account's phones, is scaled down to 24 hours a day", async () => {
  const { artist, dawn, dusk, venue, screen } = await cast();
  await report(screen, [today(dawn, 36 * HOURS), today(dusk, 12 * HOURS)]);
  await report(venue, [today(dawn, 20 * HOURS)]);
  await report(venue, [today(dusk, 20 * HOURS)]);

  const { wall, phone } = (await monthsOf(artist, dawn)).at(-1);
  assert.deepEqual([wall.seconds, phone.seconds], [18 * HOURS, 12 * HOURS]);
  assert.deepEqual(await thisMonth(artist), { plays: 5760, seconds: 48 * HOURS, screens: 1 });
});

test("days and works that cannot have been played are dropped, and the rest counts", async () => {
  const { artist, dawn, screen } = await cast();
  const other = (fields) => t.make.artwork({ artistId: artist.artistId, ...fields });
  await report(screen, [
    totalOf(dawn, 1000, t.clock.now() + DAY),
    totalOf(dawn, 1000, t.clock.now() - DAY),
    today(await other({ accessTier: "premium" }), 1000),
    today(await other({ reviewStatus: "pending" }), 1000),
    today({ id: randomUUID() }, 1000),
    today(dawn, 30),
  ]);
  assert.equal((await thisMonth(artist)).seconds, 30);
});

test("an account that could never watch on a phone reports nothing from one", async () => {
  const { artist, dawn } = await cast();
  const lapsed = { viewingAccessUntil: t.clock.now() - DAY };
  for (const fields of [{ access: ["screens"] }, { viewingAccessUntil: null }, lapsed]) {
    await report(await t.make.account(fields), [today(dawn, 600)]);
  }
  assert.equal((await thisMonth(artist)).seconds, 0);
});

test("an account invited without the view flag earns no seconds from a phone", async () => {
  const { artist, dawn } = await cast();
  const { json: invited } = await t.admin("invite", "venue@example.com", "--access", "screens");
  const playReport = { accountId: invited.id, counterId: randomUUID(), totals: [today(dawn, 600)] };
  await recordReport(t.db, playReport, t.clock.now());
  assert.equal((await thisMonth(artist)).seconds, 0);
});

test("a revoked account earns seconds only within the 30-day offline period", async () => {
  const { dawn, venue } = await cast();
  const revokedAt = t.clock.now();
  await t.admin("revoke", venue.email);

  const counterId = randomUUID();
  const totals = [
    totalOf(dawn, 30, revokedAt + 30 * DAY),
    totalOf(dawn, 600, revokedAt + 31 * DAY),
  ];
  await recordReport(t.db, { accountId: venue.id, counterId, totals }, revokedAt + 40 * DAY);
  const stored = await t.db.rows("SELECT seconds FROM play_totals WHERE counter_id = $1", [
    counterId,
  ]);
  assert.deepEqual(stored, [{ seconds: 30 }]);
});

test("a play count is capped by the seconds reported with it", async () => {
  const { artist, dawn, screen } = await cast();
  await report(screen, [{ ...today(dawn, 1), plays: 1_000_000 }]);
  assert.equal((await thisMonth(artist)).plays, 2);
});

test("what was played before access or the work was taken away still counts", async () => {
  const { artist, dawn, dusk, venue } = await cast();
  await updateAccount(t.db, venue.id, {
    tiers: [],
    access: { view: false },
    viewingAccessUntil: new Date(0),
  });
  await t.admin("review", "withdraw", dawn.id);
  await t.admin("edit", dusk.id, "--tier", "premium");
  await report(venue, [today(dawn, 30), today(dusk, 30)]);
  assert.equal((await thisMonth(artist)).plays, 2);
});

test("an artist's own phone and screens earn nothing from their own work", async () => {
  const { artist, dawn } = await cast();
  await report(artist, [today(dawn, 600)]);
  await report(await pairScreen(t, artist), [today(dawn, 600)]);
  assert.deepEqual(await thisMonth(artist), { plays: 0, seconds: 0, screens: 0 });
});

test("a counter belongs to one account, and pairing again does not count it twice", async () => {
  const { artist, dawn, venue, screen } = await cast();
  const body = { counterId: randomUUID(), totals: [today(dawn, 60)] };
  await screen.api.post("/plays", body);
  assert.equal(
    outcome(await (await t.make.account()).api.post("/plays", body)),
    "409 counter_taken",
  );

  await report(await pairScreen(t, venue), [today(dawn, 90)], body.counterId);
  assert.deepEqual(await thisMonth(artist), { plays: 3, seconds: 90, screens: 1 });
});

test("totals outlive the screen and the account", async () => {
  const { artist, dawn, venue, screen } = await cast();
  await report(screen, [today(dawn, 60)]);
  await deleteAccount(t.db, venue.id);
  assert.deepEqual(await thisMonth(artist, dawn), { plays: 2, seconds: 60, screens: 1 });
  assert.equal(await t.db.run("SELECT FROM play_totals WHERE artwork_id = $1", [dawn.id]), 1);
});

test("no artist can read another's figures, and none names a viewer or venue", async () => {
  const { artist, dawn, venue, screen } = await cast();
  await report(screen, [today(dawn, 60)]);
  const rival = await makeArtist(t, []);

  assert.equal(outcome(await rival.api.get(`/artist/works/${dawn.id}`)), "404 not_found");
  assert.equal(outcome(await rival.api.get(`/artist/works/${artist.artistId}`)), "404 not_found");
  assert.deepEqual((await rival.api.get("/artist/works")).body.items, []);
  assert.equal((await thisMonth(rival)).seconds, 0);
  assert.equal(outcome(await venue.api.get("/artist/works")), "403 missing_access");

  const shown = JSON.stringify((await artist.api.get("/artist/works")).body);
  for (const secret of [venue.id, venue.email, screen.id]) assert.ok(!shown.includes(secret));
});

test("works are listed by month, the current month always, and a month with none shows zero", async () => {
  const { artist, dawn, screen } = await cast();
  await report(screen, [today(dawn, 60)]);
  t.clock.jump(61 * DAY);

  const first = (await artist.api.get("/artist/works?limit=1")).body;
  const rest = (await artist.api.get(`/artist/works?cursor=${first.next}`)).body;
  assert.deepEqual(
    [...first.items, ...rest.items].map((row) => [row.month, row.artwork.title, row.plays]),
    [
      ["2027-05", "Dusk", 0],
      ["2027-05", "Dawn", 0],
      ["2027-03", "Dawn", 2],
    ],
  );
  assert.deepEqual(
    (await monthsOf(artist, dawn)).map(({ plays }) => plays),
    [0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 0, 0],
  );
});
