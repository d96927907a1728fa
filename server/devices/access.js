export async function findScreenByToken(_db, _token) {
  return null;
}

export async function screenShows(_db, _playerId, _artworkId) {
  return false;
}
