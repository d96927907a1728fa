import { getMaxPlayCount, utcDay } from "../../core/plays.js";
import { ApiError } from "../errors/index.js";
import { BOOKS_LOCK, lastClosedPeriod } from "../settlements/closingQueries.js";
import { creditFor, raisedTotals } from "./mergeTotals.js";
import {
  addCredit,
  findCountableWorks,
  findReporter,
  holdsCounter,
  storeTotals,
  totalsAround,
} from "./reportQueries.js";

// Bounds a report's work, should a reporter start a new counter every time.
const MAX_STORED_TOTALS = 20_000;

const distinct = (totals, field) => [...new Set(totals.map((total) => total[field]))];

async function sanitizeTotals(db, reporter, totals, now) {
  const works = await findCountableWorks(db, reporter, distinct(totals, "artworkId"));
  const firstDay = utcDay(reporter.createdAt);
  const lastDay = utcDay(Math.min(now, reporter.heldUntil ?? 0));
  return totals
    .filter(({ artworkId, day }) => works.has(artworkId) && day >= firstDay && day <= lastDay)
    .map((total) => {
      const maxPlayCount = getMaxPlayCount(total.seconds, works.get(total.artworkId));
      return { ...total, plays: Math.min(total.plays, maxPlayCount) };
    });
}

/** Counts the running totals of a screen or, without `playerId`, of one of the account's phones. */
export async function recordReport(db, { accountId, playerId, counterId, totals }, now) {
  const reporter = await findReporter(db, { accountId, playerId });
  if (!reporter) throw new ApiError("unauthorized");
  const source = { counterId, reporterId: reporter.id, onWall: reporter.onWall };
  const reported = (await sanitizeTotals(db, reporter, totals, now)).map((t) => ({
    ...t,
    ...source,
  }));

  await db.transaction(async (tx) => {
    // An account's reports take turns, and all of them wait while a month is being closed.
    await tx.run(
      "SELECT pg_advisory_xact_lock(hashtext($1)), pg_advisory_xact_lock_shared(hashtext($2))",
      [`plays of ${accountId}`, BOOKS_LOCK],
    );
    if (!(await holdsCounter(tx, accountId, counterId))) throw new ApiError("counter_taken");

    const days = distinct(reported, "day");
    const stored = await totalsAround(tx, { ...source, days, limit: MAX_STORED_TOTALS });
    if (stored.length === MAX_STORED_TOTALS) throw new ApiError("too_large");

    const raised = raisedTotals(stored, reported);
    if (raised.length === 0) return;
    await storeTotals(tx, raised);
    await addCredit(tx, accountId, creditFor(stored, raised, await lastClosedPeriod(tx)));
  });
}
