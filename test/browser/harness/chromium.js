import { execFileSync } from "node:child_process";
import { chromium } from "playwright-core";

export function chromiumPath() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  );
}

export function launchChromium(options) {
  return chromium.launch({ executablePath: chromiumPath(), ...options });
}
