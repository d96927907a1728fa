/**
 * Stands in for Chromium under the real supervisor: `startPlayer(host)` runs the display's logic
 * with no page. `crash()` and `freeze()` do to it what a real browser does to itself.
 */
export async function openSimulatedBrowser({ host, startPlayer }) {
  let read = () => null;
  let end;
  const ended = new Promise((resolve) => (end = resolve));
  const player = await startPlayer({ ...host, attach: (reader) => (read = reader) });

  let closing;
  const close = () => (closing ??= Promise.resolve(player.stop()).then(end));

  return {
    probe: async () => read(),
    ended,
    close,
    crash: close,
    freeze() {
      read = () => new Promise(() => {});
    },
  };
}
