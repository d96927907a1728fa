import { z } from "zod";
import { pageOf } from "../http/paging.js";

const MAX_TOTALS = 2000;
// Far above a day, since a claim of more than 24 hours is scaled down rather than refused.
const claimed = z.int().min(0).max(1e9);
const count = z.int().min(0);
const id = z.guid().toLowerCase();

export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, "must look like 2027-01");

export const playReport = z.object({
  counterId: id,
  totals: z
    .array(z.object({ artworkId: id, day: z.iso.date(), plays: claimed, seconds: claimed }))
    .max(MAX_TOTALS),
});

const watched = z.object({ plays: count, seconds: count });
const monthResult = watched.extend({ month, screens: count, wall: watched, phone: watched });

const reviewedWork = z.object({
  artworkId: z.guid(),
  reviewStatus: z.enum(["pending", "approved", "rejected", "live", "withdrawn"]),
  reviewReason: z.string().nullable(),
  submittedAt: z.iso.datetime(),
  artwork: z.looseObject({}).describe("An Artwork"),
});

export const artistResults = z.object({ months: z.array(monthResult) });
export const workResults = reviewedWork.extend(artistResults.shape);
export const artistWorkPage = pageOf(reviewedWork.extend(monthResult.shape));
