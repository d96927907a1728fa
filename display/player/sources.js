import { MINUTE } from "../../core/clock.js";

/** Where a video's bytes come from: the stored file if there is one, or else a signed link. */
export function createSources({ api, library, time }) {
  // Reusing a link lets the browser's own cache serve a work that comes round again.
  const links = new Map();

  async function linkTo({ id }) {
    for (const [key, { expiresAt }] of links) {
      if (Date.parse(expiresAt) - time.now() < MINUTE) links.delete(key);
    }
    if (!links.has(id)) links.set(id, await api.mediaLink(id));
    return links.get(id).url;
  }

  return {
    open: (artwork) => library?.fileOf(artwork) ?? linkTo(artwork),
    distrust(artwork) {
      links.delete(artwork.id);
      library?.verify(artwork);
    },
  };
}
