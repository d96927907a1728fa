const REASON_OF = {
  preview: "locked",
  locked: "locked",
  lapsed: "lapsed",
  notDownloaded: "notDownloaded",
};
const TITLES_NAMED = 4;

/** A line for each reason that works of a playlist are passed over, naming the first few. */
export function skippedMessage(viewings, t) {
  const lines = [...new Set(Object.values(REASON_OF))].flatMap((reason) => {
    const titles = viewings
      .filter(({ viewing }) => REASON_OF[viewing] === reason)
      .map(({ artwork }) => artwork.title);
    if (titles.length === 0) return [];
    const rest = titles.length > TITLES_NAMED ? [`+${titles.length - TITLES_NAMED}`] : [];
    return t(`playlists.skipped.${reason}`, {
      titles: [...titles.slice(0, TITLES_NAMED), ...rest].join(" · "),
    });
  });
  return lines.join("\n");
}
