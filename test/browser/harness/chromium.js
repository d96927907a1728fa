import { execFileSync } from "node:child_process";
import { chromium } from "playwright-core";

export function chromiumPath() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  );
}

// The address bar's popups start a renderer in every context, at about 1.5 s of CPU each.
// This switch replaces Playwright's own, so the features that tests rely on are repeated.
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export function launchChromium({ args = [], ...options } = {}) {
  return chromium.launch({
    executablePath: chromiumPath(),
    args: [`--disable-features=${DISABLED_FEATURES.join(",")}`, ...args],
    ...options,
  });
}
