export function addDeviceAdmin(_server) {}
