const PLATFORMS = [
  [/Tizen/, "Samsung TV"],
  [/Web0S|webOS/, "LG TV"],
  [/\bAFT/, "Fire TV"],
  [/Edg\//, "Edge"],
  [/Firefox\//, "Firefox"],
  [/Chrome\//, "Chrome"],
  [/Safari\//, "Safari"],
];

/** How this browser introduces itself to the server. The model is only a label for people. */
export function describeBrowser({ canStore }) {
  const { userAgent } = navigator;
  return {
    model: PLATFORMS.find(([sign]) => sign.test(userAgent))?.[1] ?? "Web",
    osType: "generic",
    osVersion: /(?:Tizen |Chrome\/|Firefox\/|Version\/)(\d+)/.exec(userAgent)?.[1] ?? "0",
    capabilities: ["groups", "schedules", "rotation", ...(canStore ? ["offline"] : [])],
    tz: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
