import { SETTLEMENT_MOVES } from "../../core/settlement.js";
import { lockSettlement, storeStatus } from "./queries.js";

function checkMove(from, { status, reason }) {
  const allowed = SETTLEMENT_MOVES[from];
  if (status === from) throw new Error(`The statement is already ${from}.`);
  if (allowed.length === 0) throw new Error(`The statement is ${from}, which is final.`);
  if (!allowed.includes(status)) {
    throw new Error(`A ${from} statement can only become ${allowed.join(" or ")}.`);
  }
  if (status === "held" && !reason) throw new Error("Give the artist a --reason for the hold.");
  if (status !== "held" && reason) throw new Error("Only a hold takes a --reason.");
}

/** Gives a statement the `{ status, reason }`, unless that makes no sense from where it stands. */
export function moveStatement(db, id, move, now) {
  return db.transaction(async (tx) => {
    const settlement = await lockSettlement(tx, id);
    if (!settlement) throw new Error(`No statement has the id ${id}.`);
    checkMove(settlement.status, move);
    await storeStatus(tx, id, move, now);
    return { ...settlement, status: move.status, holdReason: move.reason ?? null };
  });
}
