import { readPeriod, settledPeriod } from "../../settlements/commandInput.js";
import { statementsTable } from "../../settlements/commandTables.js";

export const command = {
  name: "statements",
  description: "list a settled month's statements",
  define: (statements) => statements.argument("<YYYY-MM>", "the month", readPeriod),

  async run({ db }, { args: [period] }) {
    const settlements = await settledPeriod(db, period);
    return { json: settlements, text: statementsTable(settlements) };
  },
};
