import { sumOf } from "../../core/apportion.js";
import { utcMonth } from "../../core/months.js";
import { splitPool } from "../../core/settlement.js";
import {
  closePeriod,
  insertStatement,
  lastClosedPeriod,
  lockBooks,
  topReporters,
  unsettledLines,
} from "./closingQueries.js";

const TOP_ACCOUNTS = 10;

async function linesToSettle(db, period, now) {
  if (period >= utcMonth(now)) {
    throw new Error(`${period} has not finished yet. Months end at midnight UTC.`);
  }
  const last = await lastClosedPeriod(db);
  if (period === last) throw new Error(`${period} is already settled.`);
  if (period < last) throw new Error(`${period} is closed: ${last} is already settled.`);

  const lines = await unsettledLines(db, period);
  const skipped = lines.find(({ month }) => month > last && month < period);
  if (skipped) throw new Error(`Months close in order. Settle ${skipped.month} first.`);
  // `lines` also holds late seconds from closed months, which alone must not take a whole pool.
  if (!lines.some(({ month }) => month === period)) {
    throw new Error(`${period} has no seconds on view to split a pool by.`);
  }
  return lines;
}

/** What closing the month would give each artist, largest first. Changes nothing. */
export async function planSettlement(db, { period, poolMinor, currency }, now) {
  const lines = await linesToSettle(db, period, now);
  return {
    period,
    poolMinor,
    currency,
    totalSeconds: sumOf(lines, (line) => line.seconds),
    statements: splitPool(poolMinor, lines)
      .map((statement) => ({ artistName: statement.lines[0].artistName, ...statement }))
      .sort((a, b) => b.seconds - a.seconds),
    topAccounts: await topReporters(db, period, TOP_ACCOUNTS),
  };
}

/** Closes the month. Answers the plan that it followed, in which each statement now has an id. */
export function settle(db, terms, now) {
  return db.transaction(async (tx) => {
    await lockBooks(tx);
    const plan = await planSettlement(tx, terms, now);
    await closePeriod(tx, plan);
    for (const statement of plan.statements) {
      statement.id = await insertStatement(tx, plan.period, statement, now);
    }
    return plan;
  });
}
