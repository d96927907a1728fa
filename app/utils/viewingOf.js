/**
 * How a work can be seen on this phone now: from its "file", as a "stream" or a "preview", or not
 * at all because it is "locked", its download has "lapsed", or it is "notDownloaded".
 */
export function viewingOf({ allowed, stored, online }) {
  if (stored?.access === "ok" && (allowed || !online)) return "file";
  if (online) return allowed ? "stream" : "preview";
  if (stored?.access === "lapsed") return "lapsed";
  return allowed && !stored ? "notDownloaded" : "locked";
}

export const playsInFull = (viewing) => viewing === "file" || viewing === "stream";
