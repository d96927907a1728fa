import { sumOf } from "../../core/apportion.js";
import { resultFormats } from "../../core/resultFormats.js";
import { formatTable } from "../cli/table.js";
import { translator } from "../i18n.js";

const { money, number, percent } = resultFormats("en", translator("en"));

export function planTable({ period, poolMinor, currency, totalSeconds, statements }) {
  const lateIn = ({ lines }) => sumOf(lines, (line) => (line.month < period ? line.seconds : 0));
  const row = (name, seconds, late, amountMinor) => [
    name,
    number(seconds),
    number(late),
    percent(seconds / totalSeconds),
    money(amountMinor, currency),
  ];
  return formatTable(
    ["Artist", "Seconds", "Of which late", "Share", "Amount"],
    [
      ...statements.map((s) => row(s.artistName, s.seconds, lateIn(s), s.amountMinor)),
      row("Total", totalSeconds, sumOf(statements, lateIn), poolMinor),
    ],
  );
}

export const reportersTable = ({ topAccounts, totalSeconds }) =>
  formatTable(
    ["Accounts that reported most", "Seconds", "Share", "Mostly for"],
    topAccounts.map(({ email, seconds, artistName, artistSeconds }) => [
      email ?? "(deleted account)",
      number(seconds),
      percent(seconds / totalSeconds),
      `${artistName} (${percent(artistSeconds / seconds)})`,
    ]),
  );

export const statementsTable = (settlements) =>
  formatTable(
    ["Id", "Period", "Artist", "Amount", "Status"],
    settlements.map(({ id, period, artistName, amountMinor, currency, status, holdReason }) => [
      id,
      period,
      artistName,
      money(amountMinor, currency),
      holdReason ? `${status}: ${holdReason}` : status,
    ]),
  );
