import { scheduleDraft, splitAtMidnight } from "../../../core/scheduleInput.js";
import { findOverlap } from "../../../core/scheduleOverlap.js";

const timing = scheduleDraft.pick({ weekdays: true, start: true, end: true, tz: true });

/** What stands in the way of an entry's times, as soon as they can be read. */
export function reviewDraft(draft, others, now) {
  const { data } = timing.safeParse(draft);
  if (!data) return {};
  if (data.end === data.start) return { endsTooEarly: true };

  const halves = data.end < data.start ? splitAtMidnight(data) : null;
  const overlapped = (halves ?? [data]).map((part) => findOverlap(part, others, now)).find(Boolean);
  return { endsTooEarly: Boolean(halves), halves, overlapped };
}
