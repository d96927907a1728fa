import { createPublicKey } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { Command, InvalidArgumentError, Option } from "commander";
import { isSecureAddress } from "../core/addresses.js";
import { holdsPlayer } from "./shelf.js";

const BUILT_PLAYER = fileURLToPath(new URL("../display/dist", import.meta.url));
const DATA_FOLDER = join(homedir(), ".local/state/oriel-os");

function parseServerUrl(text) {
  const url = URL.parse(text);
  if (!url || !isSecureAddress(url.href)) {
    throw new InvalidArgumentError("It must start with https://, unless it is this machine.");
  }
  return url.origin;
}

function publicKeyIn(file) {
  if (!existsSync(file)) throw new InvalidArgumentError("There is no such file.");
  const wrongFile = new InvalidArgumentError("It must be the public key from release-keygen.");
  try {
    const pem = readFileSync(file, "utf8");
    const key = createPublicKey(pem);
    // Node would also derive one from the private key, which must never be on a box.
    if (pem.includes("PUBLIC KEY") && key.asymmetricKeyType === "ed25519") return key;
  } catch {
    throw wrongFile;
  }
  throw wrongFile;
}

const absolute = (path) => resolve(path);

export function defineOptions() {
  return new Command("npm run os --")
    .description("Runs the Oriel display in Chromium, with updates and automatic recovery.")
    .requiredOption("--server <url>", "the Oriel server", parseServerUrl)
    .option("--key <file>", "the public key that updates must be signed for", publicKeyIn)
    .option("--data <folder>", "where this box keeps everything", absolute, DATA_FOLDER)
    .option("--player <folder>", "the built-in player", absolute, BUILT_PLAYER)
    .addOption(
      new Option("--chromium <path>", "the browser")
        .env("CHROMIUM_PATH")
        .default("/usr/bin/chromium"),
    )
    .option("--headless", "draw to no screen", false)
    .option("--no-sandbox", "for containers in which Chromium's sandbox cannot start")
    .action(({ chromium, player }, command) => {
      if (!existsSync(chromium)) {
        command.error(`error: there is no Chromium at ${chromium}. Name it with --chromium.`);
      }
      if (!holdsPlayer(player)) {
        command.error(`error: there is no player in ${player}. Run "npm run build" first.`);
      }
    });
}
