import { readCurrency, readPeriod, readPool } from "../../settlements/commandInput.js";
import { planTable, reportersTable } from "../../settlements/commandTables.js";
import { planSettlement, settle } from "../../settlements/settle.js";
import { mailStatement } from "../../studio/mailArtist.js";

export const command = {
  name: "settle",
  description: "close a finished month and split its pool by seconds on view",
  define: (settleCommand) =>
    settleCommand
      .argument("<YYYY-MM>", "the month, in UTC", readPeriod)
      .requiredOption("--pool <amount>", "the amount to split, such as 5000.00")
      .requiredOption("--currency <ISO>", "its currency, such as EUR", readCurrency)
      .option("--dry-run", "print the split and the accounts that reported most; change nothing"),

  async run(services, { args: [period], options: { pool, currency, dryRun = false } }) {
    const terms = { period, currency, poolMinor: readPool(pool, currency) };
    const plan = await (dryRun ? planSettlement : settle)(services.db, terms, services.clock.now());
    const json = { dryRun, ...plan };
    if (dryRun) {
      const parts = [planTable(plan), reportersTable(plan), "Dry run: nothing was changed."];
      return { json, text: parts.join("\n\n") };
    }

    const unsent = [];
    for (const statement of plan.statements) {
      unsent.push(...(await mailStatement(services, { ...plan, ...statement })));
    }
    return { json, text: `${planTable(plan)}\n\nSettled ${period}.`, notice: unsent.join("\n") };
  },
};
