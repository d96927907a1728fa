import { hash, randomUUID } from "node:crypto";
import { DAY, HOUR, SECOND } from "../../../core/clock.js";
import { addMonths, monthsBetween, monthStart, utcMonth } from "../../../core/months.js";
import { createPlayCounter } from "../../../core/plays.js";
import { listAllWorks } from "../../../server/catalogue/queries.js";
import { recordReport } from "../../../server/results/recordReport.js";
import { moveStatement } from "../../../server/settlements/moveStatement.js";
import { settle } from "../../../server/settlements/settle.js";
import { addPastScreen, retireScreens } from "../pastScreens.js";

// A service that grows through its first year, with a quiet spell in the middle.
const SCREENS_BY_MONTH = [5, 6, 8, 11, 13, 14, 12, 13, 17, 20, 22, 26, 27];
const POOL_PER_SCREEN = 190_00;
const HOLD = "The bank returned the transfer. Please check your payout profile in the studio.";

/** A number from 0 to 1 that is always the same for the same words. */
const chance = (...words) => parseInt(hash("md5", words.join()).slice(0, 8), 16) / 2 ** 32;

/** Four works for a month. Some works are favourites, and so are the test logins' own. */
function programmeOf(viewer, month, works, accounts) {
  const featured = [accounts.all.artistId, accounts.artist.artistId];
  const appeal = (work) => (featured.includes(work.artistId) ? 0.4 : chance(work.title) / 4);
  return works
    .map((work) => ({ work, score: appeal(work) + chance(viewer.name, month, work.title) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, 4)
    .map(({ work }) => work);
}

function watchMonth({ name, counter, hoursADay }, programme, from, until) {
  for (let day = from; day < until; day += DAY) {
    const open = Math.min(DAY, until - day) / DAY;
    for (const work of programme) {
      const hours =
        (open * hoursADay * (0.6 + 0.8 * chance(name, day, work.title))) / programme.length;
      counter.watch(work)(Math.max(SECOND, hours * HOUR), day);
    }
  }
}

async function settleMonth(db, period, { screens, monthsAgo, now }) {
  const daysLater = (days) =>
    Math.min(now, monthStart(addMonths(period, 1)) + days * DAY + 9 * HOUR);
  const terms = { period, poolMinor: screens * POOL_PER_SCREEN, currency: "EUR" };
  for (const { id } of (await settle(db, terms, daysLater(1))).statements) {
    await moveStatement(db, id, { status: "processing" }, daysLater(4));
    if (monthsAgo === 3)
      await moveStatement(db, id, { status: "held", reason: HOLD }, daysLater(9));
    else if (monthsAgo > 1) await moveStatement(db, id, { status: "paid" }, daysLater(11));
  }
}

export async function seed({ db, clock, accounts }) {
  const now = clock.now();
  const months = monthsBetween(addMonths(utcMonth(now), -12), utcMonth(now));
  const works = await listAllWorks(db);
  const viewerOf = (name, hoursADay, source) => {
    return { ...source, name, hoursADay, counter: createPlayCounter({ newId: randomUUID }) };
  };
  const phones = ["viewer", "all"].map((login) =>
    viewerOf(login, 3, { accountId: accounts[login].id }),
  );
  const walls = [];

  for (const [index, month] of months.entries()) {
    const screens = SCREENS_BY_MONTH[index];
    const monthsAgo = months.length - 1 - index;
    const [from, until] = [monthStart(month), Math.min(now, monthStart(addMonths(month, 1)))];
    while (walls.length < screens) {
      const screen = await addPastScreen(db, accounts.screens.id, from);
      walls.push(viewerOf(walls.length, 4 + 8 * chance(walls.length), screen));
    }

    for (const viewer of [...walls.slice(0, screens), ...phones]) {
      watchMonth(viewer, programmeOf(viewer, month, works, accounts), from, until);
      // Three walls were offline when that month closed, which gives the next one its late lines.
      if (monthsAgo === 2 && walls.slice(0, 3).includes(viewer)) continue;
      await viewer.counter.report(
        (report) => recordReport(db, { ...viewer, ...report }, until),
        until,
      );
    }
    if (monthsAgo > 0) await settleMonth(db, month, { screens, monthsAgo, now });
  }
  await retireScreens(db, walls);
}
