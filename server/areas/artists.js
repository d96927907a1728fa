export function addArtists(_server) {}
