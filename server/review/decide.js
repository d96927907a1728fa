import { z } from "zod";
import { findWork } from "../catalogue/queries.js";
import {
  deleteFailedUpload,
  hasConvertingUpload,
  listFirst,
  lockReview,
  storeReview,
} from "./queries.js";

/** The operator's decisions: the status that each gives, and those from which it makes sense. */
export const DECISIONS = {
  approve: { status: "approved", from: ["pending", "rejected"] },
  reject: { status: "rejected", from: ["pending", "approved"], explained: true },
  live: { status: "live", from: ["pending", "approved", "withdrawn"] },
  withdraw: { status: "withdrawn", from: ["approved", "live"], explained: true },
};

const anyOf = new Intl.ListFormat("en", { type: "disjunction" });

export function readWorkId(text) {
  const { data: id } = z.guid().safeParse(text.trim());
  if (!id) throw new Error("Give the work's id, which `review` and `list works` show.");
  return id;
}

export async function decide(db, id, { decision, reason }, now) {
  const { status, from, explained } = DECISIONS[decision];
  if (status === "rejected" && !reason) throw new Error("Give the artist a --reason.");
  if (reason && !explained) throw new Error("Only reject and withdraw take a --reason.");

  return db.transaction(async (tx) => {
    const review = await lockReview(tx, id);
    if (!review) throw new Error(`No work has the id ${id}.`);
    const current = review.reviewStatus;
    if (current === status) throw new Error(`The work is already ${status}.`);
    if (review.withdrawnByArtist) {
      throw new Error("The artist withdrew this work, and only they can submit it again.");
    }
    if (!from.includes(current)) {
      throw new Error(
        `The work is ${current}, and must be ${anyOf.format(from)} to become ${status}.`,
      );
    }
    if (current === "pending" && status === "live" && review.approvalExpired) {
      throw new Error(`The artist changed work ${id} after its approval. Approve it again first.`);
    }
    if (await hasConvertingUpload(tx, id)) {
      throw new Error(`A new video for work ${id} is converting. Decide once it is pending.`);
    }
    await deleteFailedUpload(tx, id);
    await storeReview(tx, id, { status, reason }, now);
    if (status === "live" && !review.firstLiveAt) await listFirst(tx, id);
    return findWork(tx, id);
  });
}
