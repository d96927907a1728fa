/** Which of these works are locked, and the dates that the others may now go by. */
export async function checkAccess(api, artworkIds, signal) {
  const answer = await api.post("/downloads/renew", { artworkIds }, { signal });
  return {
    lockedIds: answer.lockedIds,
    accessCheckedAt: Date.parse(answer.accessCheckedAt),
    viewingAccessUntil: Date.parse(answer.viewingAccessUntil),
  };
}

/** A work's current record and a fresh link to its full file. Rejects with 403 when it is locked. */
export async function fetchDownloadable(api, artworkId, signal) {
  const params = { kind: "full", rendition: "phone" };
  const [artwork, media] = await Promise.all([
    api.get(`/artworks/${artworkId}`, { signal }),
    api.get(`/artworks/${artworkId}/media`, { params, signal }),
  ]);
  return { artwork, media };
}
