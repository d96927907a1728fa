// Results and settlements go by UTC months, written YYYY-MM, which sort as text.

export const utcMonth = (time) => new Date(time).toISOString().slice(0, 7);

export const monthStart = (month) => Date.parse(`${month}-01T00:00:00Z`);

export function addMonths(month, count) {
  const date = new Date(monthStart(month));
  return utcMonth(date.setUTCMonth(date.getUTCMonth() + count));
}

/** Every month from `first` to `last`, both included. */
export function monthsBetween(first, last) {
  const months = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) months.push(month);
  return months;
}
