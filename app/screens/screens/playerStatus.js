export const isOnline = (player) => player.status !== "offline";

export const can = (player, capability) => player.capabilities.includes(capability);

/** Short facts on one line. */
export const dotted = (...facts) => facts.filter(Boolean).join(" · ");

export function statusTone({ status }) {
  return { offline: "muted", error: "danger" }[status] ?? "online";
}

/** A screen's line in a list: its status, what it shows, and when it was last seen. */
export function statusLine(player, { t, format, now }) {
  const status = t(`screens.status.${player.status}`);
  if (!isOnline(player)) {
    return dotted(status, t("screens.seen", { ago: format.ago(player.lastSeen, now) }));
  }
  // A connected screen reports every few seconds.
  return dotted(status, player.nowPlayingArtwork?.title, t("common.justNow"));
}
