import { monthsBetween } from "../../core/months.js";
import { presentArtwork } from "../catalogue/present.js";

export function presentMonth(row) {
  const wall = { plays: row.wallPlays ?? 0, seconds: row.wallSeconds ?? 0 };
  const phone = { plays: row.phonePlays ?? 0, seconds: row.phoneSeconds ?? 0 };
  return {
    month: row.month,
    plays: wall.plays + phone.plays,
    seconds: wall.seconds + phone.seconds,
    screens: row.screens ?? 0,
    wall,
    phone,
  };
}

/** Every month of the span, with zeros where nothing was on view. */
export function presentMonths(rows, first, last) {
  const stored = new Map(rows.map((row) => [row.month, row]));
  return monthsBetween(first, last).map((month) => presentMonth(stored.get(month) ?? { month }));
}

export const presentOwnWork = (work, { media, account }) => ({
  artworkId: work.id,
  reviewStatus: work.reviewStatus,
  reviewReason: work.reviewReason,
  submittedAt: work.submittedAt,
  artwork: presentArtwork(work, { media, account }),
});
