const ALL = ["groups", "schedules", "offline", "rotation"];

const television = (model, osVersion, capabilities = ALL) => {
  return { model, osVersion, capabilities, osType: "generic" };
};
const BOX = {
  model: "Oriel OS",
  osType: "vendorOS",
  osVersion: "1.0.0",
  capabilities: [...ALL, "admin"],
};

const SCREENS = [
  { login: "all", name: "Hall", device: BOX, shows: "After dark", fit: "cover" },
  { login: "all", name: "Reading room", shows: "Paper and ink", rotation: 90, paused: true },
  { login: "all", name: "Terrace", shows: "Weekends", switchedOff: true },
  { login: "all", name: "Lobby east", shows: "Mornings", group: "Ground floor", fit: "cover" },
  { login: "all", name: "Lobby west", shows: "Mornings", group: "Ground floor", fit: "cover" },
  { login: "all", name: "Reception", shows: "Mornings", group: "Ground floor", fit: "cover" },
  // An old set that can only play, to show how the app hides what a screen cannot do.
  { login: "all", name: "Café", device: television("LG TV", "87", []), shows: "Weekends" },
  { login: "screens", name: "Shop window", shows: "Mornings", group: "Gallery", fit: "cover" },
  { login: "screens", name: "Back wall", shows: "Mornings", group: "Gallery" },
  { login: "screens", name: "Staircase", shows: "Paper and ink", rotation: 270 },
];

/** The sample venues' screens. Their devices have fixed ids, by which each run finds them again. */
export const SAMPLE_SCREENS = SCREENS.map((screen, index) => ({
  deviceId: `00000000-0000-4000-8000-${String(index + 1).padStart(12, "0")}`,
  device: television("Samsung TV", "8"),
  ...screen,
}));

export const LOCAL_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
