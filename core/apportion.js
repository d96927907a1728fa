export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

const compare = (a, b) => (a < b ? -1 : Number(a > b));

/**
 * Splits a whole number among `{ id, weight }` parts by largest remainder, with ties to the lower
 * id. Answers a Map of id to share; the shares sum to `total` exactly.
 */
export function apportion(total, parts) {
  const allWeight = BigInt(sumOf(parts, (part) => part.weight));
  const shares = parts.map(({ id, weight }) => {
    const exact = BigInt(total) * BigInt(weight);
    return { id, share: Number(exact / allWeight), remainder: exact % allWeight };
  });
  const left = total - sumOf(shares, ({ share }) => share);
  shares.sort((a, b) => compare(b.remainder, a.remainder) || compare(a.id, b.id));
  return new Map(shares.map(({ id, share }, rank) => [id, rank < left ? share + 1 : share]));
}
