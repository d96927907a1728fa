export function addScreens(_server) {}
