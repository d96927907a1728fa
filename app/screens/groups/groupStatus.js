export const groupTone = ({ onlineCount }) => (onlineCount > 0 ? "online" : "muted");

export function onlineLine({ onlineCount, playerIds }, t) {
  if (playerIds.length === 0) return t("groups.noMembers");
  return t("groups.online", { online: onlineCount, total: playerIds.length });
}
