const NAMED = 5;

export const groupTone = ({ onlineCount }) => (onlineCount > 0 ? "online" : "muted");

export function onlineLine({ onlineCount, playerIds }, t) {
  if (playerIds.length === 0) return t("groups.noMembers");
  return t("groups.online", { online: onlineCount, total: playerIds.length });
}

/** How many screens a command reached, and why each of the others missed it. */
export function outcomeLines({ total, missed }, t) {
  const whyMissed = ({ playerName: name, error }) =>
    error === "player_offline"
      ? t("groups.outcome.offline", { name })
      : t("groups.outcome.silent", { name });

  const lines = [
    t("groups.outcome.reached", { reached: total - missed.length, count: total }),
    ...missed.slice(0, NAMED).map(whyMissed),
  ];
  if (missed.length > NAMED) lines.push(t("groups.outcome.more", { more: missed.length - NAMED }));
  return lines.join("\n");
}
