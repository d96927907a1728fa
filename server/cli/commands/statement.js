import { z } from "zod";
import { SETTLEMENT_MOVES, SETTLEMENT_STATUSES } from "../../../core/settlement.js";
import { readPeriod, settledPeriod } from "../../settlements/commandInput.js";
import { statementsTable } from "../../settlements/commandTables.js";
import { moveStatement } from "../../settlements/moveStatement.js";
import { createChoiceArgument } from "../choiceArgument.js";

async function idsToMove(db, target, { status, all }) {
  if (!all) {
    if (z.guid().safeParse(target).success) return [target];
    throw new Error("Give a statement's id, which `statements` lists, or a month with --all.");
  }
  // A hold is lifted only by naming its statement.
  const movable = (await settledPeriod(db, readPeriod(target))).filter(
    (settlement) =>
      settlement.status !== "held" && SETTLEMENT_MOVES[settlement.status].includes(status),
  );
  if (movable.length === 0) throw new Error(`No statement of ${target} can become ${status}.`);
  return movable.map(({ id }) => id);
}

export const command = {
  name: "statement",
  description: "set a statement's status",
  define: (statement) =>
    statement
      .argument("<id>", "the statement's id, or a month with --all")
      .addArgument(createChoiceArgument("<status>", "its new status", SETTLEMENT_STATUSES))
      .option("--reason <text>", "why it is held; the artist reads this")
      .option("--all", "move every statement of the month that can move, except held ones"),

  async run({ db, clock }, { args: [target, status], options: { reason, all } }) {
    const move = { status, reason: reason?.trim() || null };
    const moved = [];
    await db.transaction(async (tx) => {
      for (const id of await idsToMove(tx, target.trim(), { status, all })) {
        moved.push(await moveStatement(tx, id, move, clock.now()));
      }
    });
    return { json: all ? moved : moved[0], text: statementsTable(moved) };
  },
};
