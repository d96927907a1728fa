export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The clock that every part is handed. Entry points pass `globalThis` as the host. */
export function clockOf(host) {
  return {
    now: () => host.Date.now(),
    elapsed: () => host.performance.now(),
    after(ms, action) {
      const timer = host.setTimeout(action, ms);
      return () => host.clearTimeout(timer);
    },
    every(ms, action) {
      const timer = host.setInterval(action, ms);
      return () => host.clearInterval(timer);
    },
  };
}
