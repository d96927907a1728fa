import { apportion, sumOf } from "./apportion.js";

/** Where a statement may go from each status. Paid is final. */
export const SETTLEMENT_MOVES = {
  pending: ["processing", "paid", "held"],
  processing: ["paid", "held"],
  paid: [],
  held: ["pending", "processing"],
};

export const SETTLEMENT_STATUSES = Object.keys(SETTLEMENT_MOVES);

const lineId = ({ artworkId, month }) => `${artworkId} ${month}`;

/**
 * Splits a pool over `{ artistId, artworkId, month, seconds }` lines into a statement per artist.
 * Artists are split first, so that having many works never gathers or loses rounding.
 */
export function splitPool(poolMinor, lines) {
  const byArtist = new Map(lines.map(({ artistId }) => [artistId, []]));
  for (const line of lines) byArtist.get(line.artistId).push(line);

  const artists = [...byArtist].map(([id, own]) => ({ id, weight: sumOf(own, (l) => l.seconds) }));
  const amounts = apportion(poolMinor, artists);

  return artists.map(({ id, weight }) => {
    const own = byArtist.get(id);
    const parts = own.map((line) => ({ id: lineId(line), weight: line.seconds }));
    const lineAmounts = apportion(amounts.get(id), parts);
    return {
      artistId: id,
      seconds: weight,
      amountMinor: amounts.get(id),
      lines: own.map((line) => ({ ...line, amountMinor: lineAmounts.get(lineId(line)) })),
    };
  });
}
