import { decimalAmount } from "../../../core/money.js";
import { findPayoutProfile } from "../../payouts/queries.js";
import { readPeriod, settledPeriod } from "../../settlements/commandInput.js";
import { textCell, toCsv } from "../../settlements/csv.js";
import { formatTable } from "../table.js";

const COLUMNS = {
  Period: (row) => row.period,
  Artist: (row) => textCell(row.artistName),
  Seconds: (row) => row.seconds,
  Amount: (row) => decimalAmount(row.amountMinor, row.currency),
  Currency: (row) => row.currency,
  Status: (row) => row.status,
  "Hold reason": (row) => textCell(row.holdReason ?? ""),
  "Statement id": (row) => row.id,
};

const PAYOUT_COLUMNS = {
  Payee: ({ payout }) => textCell(payout?.payeeName),
  Country: ({ payout }) => payout?.country,
  "Payout currency": ({ payout }) => payout?.currency,
  Account: ({ payout }) => textCell(payout?.account),
  BIC: ({ payout }) => payout?.bic,
  Bank: ({ payout }) => textCell(payout?.bank),
};

async function addPayouts(services, settlements) {
  if (!services.settings.payoutKey) throw new Error("Payout profiles are off: set PAYOUT_KEY.");
  const gaps = [];
  for (const settlement of settlements) {
    const saved = await findPayoutProfile(services, settlement.artistId);
    settlement.payout = saved?.profile ?? null;
    const cause = saved ? "saved under another PAYOUT_KEY" : "none saved";
    if (!settlement.payout) gaps.push([settlement.artistName, cause]);
  }
  return gaps;
}

export const command = {
  name: "export",
  description: "print a settled month as CSV",
  define: (exportCommand) =>
    exportCommand
      .argument("<YYYY-MM>", "the month", readPeriod)
      .option("--payout", "add bank details in full, and name the artists who have none"),

  async run(services, { args: [period], options: { payout } }) {
    const settlements = await settledPeriod(services.db, period);
    const gaps = payout ? await addPayouts(services, settlements) : [];
    const columns = payout ? { ...COLUMNS, ...PAYOUT_COLUMNS } : COLUMNS;
    const rows = settlements.map((row) => Object.values(columns).map((cellOf) => cellOf(row)));
    return {
      json: settlements,
      text: toCsv(Object.keys(columns), rows),
      notice: gaps.length > 0 ? formatTable(["No payout profile", "Cause"], gaps) : undefined,
    };
  },
};
