import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import Papa from "papaparse";
import { sumOf } from "../../core/apportion.js";
import { DAY } from "../../core/clock.js";
import { makeArtist, pairScreen, report, totalOf } from "../../test/artists/plays.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { runCommand } from "../cli/program.js";
import { readPeriod } from "./commandInput.js";
import { textCell } from "./csv.js";

// Months close in order, so these tests follow one set of books from March on.
const t = await startTestServer();
after(() => t.close());

const ODD_NAME = '=SUM(1,2) "물"';
const norte = await makeArtist(t, ["Brasa", "Maré"], { artist: "Atelier Norte" });
const odd = await makeArtist(t, ["Silk"], { artist: ODD_NAME });
const [brasa, mare] = norte.works;
const venue = await t.make.account();
const screen = await pairScreen(t, venue);
const counterId = randomUUID();
const march = (work, seconds) => totalOf(work, seconds, "2027-03-10");
await report(screen, [march(brasa, 1500), march(mare, 500), march(odd.works[0], 1000)], counterId);

const settle = (period, pool = "100.00", currency = "EUR", ...more) =>
  t.admin("settle", period, "--pool", pool, "--currency", currency, ...more);
const settlementsOf = async (artist) => (await artist.api.get("/artist/settlements")).body;
const linesOf = ({ lines }) =>
  lines.map((l) => [l.title, l.month, l.late, l.seconds, l.amountMinor]);

async function statementOf(artist, period) {
  const { id } = (await settlementsOf(artist)).items.find((item) => item.period === period);
  return (await artist.api.get(`/artist/settlements/${id}`)).body;
}

test("an unfinished, empty or out-of-order month is not settled, and the command says why", async () => {
  await assert.rejects(settle("2027-03"), /has not finished/);
  await assert.rejects(settle("2027-02"), /no seconds/);
  t.clock.jump(55 * DAY);
  await assert.rejects(settle("2027-04"), /Settle 2027-03 first/);
  await assert.rejects(settle("March"), /not a month/);
  await assert.rejects(settle("2027-03", "5.000"), /thousands or decimals/);
  await assert.rejects(settle("2027-03", "0"), /above zero/);
  await assert.rejects(settle("2027-03", "5", "Euros"), /ISO 4217/);
  assert.deepEqual((await settlementsOf(norte)).items, []);
});

test("a dry run prints the split and the accounts that reported most, and changes nothing", async () => {
  const { text } = await settle("3/2027", "100,00", "eur", "--dry-run");
  assert.match(text, /Atelier Norte +2,000 +0 +66.7% +€66.67/);
  assert.match(text, new RegExp(`${venue.email} +3,000 +100% +Atelier Norte`));
  assert.deepEqual([(await settlementsOf(norte)).items, t.mailbox], [[], []]);
});

test("a month is settled once, to the cent, and each artist gets a mail", async () => {
  const tries = await Promise.allSettled([settle("2027-03"), settle("2027-03")]);
  assert.deepEqual(
    tries.flatMap(({ reason }) => reason?.message ?? []),
    ["2027-03 is already settled."],
  );

  const statement = await statementOf(norte, "2027-03");
  const { amountMinor, poolMinor, seconds, totalSeconds, status } = statement;
  assert.deepEqual(
    [amountMinor, poolMinor, seconds, totalSeconds, status],
    [6667, 10_000, 2000, 3000, "pending"],
  );
  assert.deepEqual(linesOf(statement), [
    ["Brasa", "2027-03", false, 1500, 5000],
    ["Maré", "2027-03", false, 500, 1667],
  ]);
  assert.equal((await statementOf(odd, "2027-03")).amountMinor, 3333);
  assert.equal(outcome(await odd.api.get(`/artist/settlements/${statement.id}`)), "404 not_found");

  assert.deepEqual(
    t.mailbox.map(({ to }) => to),
    [norte.email, odd.email],
  );
  assert.equal(t.mailbox[0].subject, "Your statement for March 2027");
  assert.match(t.mailbox[0].text, /€66\.67/);
});

test("a month with only late seconds from a closed month is not settled", async () => {
  await report(screen, [march(brasa, 1600)], counterId);
  await assert.rejects(settle("2027-04", "4000", "JPY"), /2027-04 has no seconds/);
});

test("seconds reported late leave the closed statement alone and are a line in the next", async () => {
  const closed = await statementOf(norte, "2027-03");
  await report(screen, [march(brasa, 1600), totalOf(brasa, 300, "2027-04-02")], counterId);
  await settle("2027-04", "4,000", "JPY");

  assert.deepEqual(await statementOf(norte, "2027-03"), closed);
  assert.deepEqual(linesOf(await statementOf(norte, "2027-04")), [
    ["Brasa", "2027-04", false, 300, 3000],
    ["Brasa", "2027-03", true, 100, 1000],
  ]);
});

test("a statement moves only where it makes sense, and keeps the date of each status", async () => {
  const { id } = await statementOf(norte, "2027-03");
  await assert.rejects(t.admin("statement", id, "held"), /--reason/);
  await t.admin("statement", id, "held", "--reason", "No bank details");
  await assert.rejects(t.admin("statement", id, "paid"), /only become pending or processing/);
  const { json: moved } = await t.admin("statement", "2027-03", "processing", "--all");
  assert.deepEqual(
    moved.map(({ artistName }) => artistName),
    [ODD_NAME],
  );
  assert.equal((await statementOf(norte, "2027-03")).holdReason, "No bank details");

  t.clock.jump(DAY);
  await t.admin("statement", id, "processing");
  await t.admin("statement", id, "paid");
  await assert.rejects(t.admin("statement", id, "pending"), /paid, which is final/);

  const { history, holdReason } = await statementOf(norte, "2027-03");
  assert.equal(holdReason, null);
  assert.deepEqual(
    history.map(({ status, at }) => `${status} ${at.slice(5, 10)}`),
    ["pending 05-04", "held 05-04", "processing 05-05", "paid 05-05"],
  );
  assert.deepEqual((await settlementsOf(norte)).totals, [
    { currency: "JPY", amountMinor: 4000, paidMinor: 0 },
    { currency: "EUR", amountMinor: 6667, paidMinor: 6667 },
  ]);
});

test("the export opens as UTF-8 in a spreadsheet, with names kept as text", async () => {
  const { text } = await t.admin("export", "2027-03");
  assert.ok(text.startsWith("\uFEFF"));
  assert.deepEqual(
    Papa.parse(text, { header: true })
      .data.map((row) => [row.Artist, row.Amount])
      .sort(),
    [
      [`'${ODD_NAME}`, "33.33"],
      ["Atelier Norte", "66.67"],
    ],
  );
  await assert.rejects(t.admin("export", "2027-05"), /has not been settled/);

  for (const name of ["+1", "@home", " =1", "007", "1/2", "1e5", "March 3", "TRUE", "4:33"]) {
    assert.equal(textCell(name), `'${name}`);
  }
  for (const name of ["Studio 54", "May", "비단 물결", "DE89370400440532013000", ""])
    assert.equal(textCell(name), name);
});

test("seconds reported while a month closes are paid exactly once", async () => {
  const viewers = await Promise.all(Array.from({ length: 12 }, () => t.make.account()));
  const may = [totalOf(brasa, 60, t.clock.now())];
  await report(screen, may);
  t.clock.jump(61 * DAY);
  await Promise.all([
    ...viewers.map((viewer) => report(viewer, may)),
    report(screen, [totalOf(brasa, 60, "2027-06-01")]).then(() => settle("2027-05")),
  ]);
  await settle("2027-06");

  const statements = [await statementOf(norte, "2027-05"), await statementOf(norte, "2027-06")];
  assert.equal(
    sumOf(statements, ({ seconds }) => seconds),
    14 * 60,
  );
});

test("a mail that cannot be sent is named, and the month stays settled", async () => {
  await report(screen, [totalOf(brasa, 60, t.clock.now())]);
  t.clock.jump(31 * DAY);
  const mailer = { send: () => Promise.reject(new Error("mailbox full")) };
  const argv = ["settle", "2027-07", "--pool", "1", "--currency", "EUR"];
  const { notice } = await runCommand(argv, () => ({ ...t.services, mailer }));
  assert.equal(notice, `The mail to ${norte.email} was not sent: mailbox full`);
  assert.equal((await statementOf(norte, "2027-07")).amountMinor, 100);
});

test("a formula after a semicolon is escaped", () => {
  assert.equal(textCell("Ana;=1+1;"), "Ana;'=1+1;");
});

test("a month is parsed in its common spellings", () => {
  for (const text of ["2027-03", "2027/3", "03.2027", "202703", "March 2027", "2027年3月"]) {
    assert.equal(readPeriod(text), "2027-03", text);
  }
});

test("an invalid month is refused", () => {
  for (const text of ["2027-13", "27-03", "2027-03-01", "March"]) {
    assert.throws(() => readPeriod(text), /is not a month/, text);
  }
});
