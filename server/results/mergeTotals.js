import { creditChange } from "../../core/playsCredit.js";

const totalKey = ({ counterId, day, artworkId }) => `${counterId} ${day} ${artworkId}`;
const dayKey = ({ reporterId, day }) => `${reporterId} ${day}`;
const byKey = (totals) => new Map(totals.map((total) => [totalKey(total), total]));

/** For each reporter's day, what all of its counters together claim for each work. */
function claimsByDay(totals) {
  const days = new Map();
  for (const total of totals) {
    if (!days.has(dayKey(total))) days.set(dayKey(total), new Map());
    const claims = days.get(dayKey(total));
    const { plays = 0, seconds = 0 } = claims.get(total.artworkId) ?? {};
    claims.set(total.artworkId, {
      artworkId: total.artworkId,
      plays: plays + total.plays,
      seconds: seconds + total.seconds,
    });
  }
  return days;
}

/** The totals that a report takes higher than what is stored: none, if it is a repeat or older. */
export function raisedTotals(stored, reported) {
  const earlier = byKey(stored);
  const raised = new Map();
  for (const total of reported) {
    const key = totalKey(total);
    const known = raised.get(key) ?? earlier.get(key) ?? { ...total, plays: 0, seconds: 0 };
    const plays = Math.max(known.plays, total.plays);
    const seconds = Math.max(known.seconds, total.seconds);
    if (plays > known.plays || seconds > known.seconds)
      raised.set(key, { ...known, plays, seconds });
  }
  return [...raised.values()];
}

/** What each work gains or loses on each day that has a raised total. */
export function creditFor(stored, raised, lastClosedPeriod) {
  const claimedBefore = claimsByDay(stored);
  const claimedAfter = claimsByDay(byKey([...stored, ...raised]).values());
  const days = new Map(raised.map((total) => [dayKey(total), total]));

  return [...days].flatMap(([key, { reporterId, onWall, day }]) => {
    const month = day.slice(0, 7);
    const claims = claimedAfter.get(key);
    const changes = creditChange({
      before: [...(claimedBefore.get(key)?.values() ?? [])],
      after: [...claims.values()],
      closed: month <= lastClosedPeriod,
    });
    return changes.map((change) => {
      const shown = claims.get(change.artworkId).seconds > 0;
      return { ...change, month, reporterId, onWall, shown };
    });
  });
}
