export function addDownloads(_server) {}
