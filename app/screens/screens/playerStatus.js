export const isOnline = (player) => player.status !== "offline";

export const can = (player, capability) => player.capabilities.includes(capability);

/** Short facts on one line. */
export const dotted = (...facts) => facts.filter(Boolean).join(" · ");

export function statusTone({ status }) {
  return { offline: "muted", error: "danger" }[status] ?? "online";
}

/** A screen's StatusLine: its status, what it shows, and when it was last seen. */
export function getStatusLine(player, { t, format, now, isPhoneOnline }) {
  const tone = statusTone(player);
  const status = t(`screens.status.${player.status}`);
  if (!isOnline(player)) {
    return {
      tone,
      text: dotted(status, t("screens.seen", { ago: format.ago(player.lastSeen, now) })),
    };
  }

  const title = player.nowPlayingArtwork?.title;
  const text = player.status === "playing" && title ? title : dotted(status, title);
  // While the phone is online, the server pushes any disconnection, so `lastSeen` is the present.
  const aside = isPhoneOnline ? t("common.justNow") : format.ago(player.lastSeen, now);
  return { tone, text, aside };
}
