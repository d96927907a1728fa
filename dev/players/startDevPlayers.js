import { hashToken, randomToken } from "../../server/tokens.js";
import { startDevBox } from "../os/box.js";
import { LOCAL_ZONE, SAMPLE_SCREENS } from "./sampleScreens.js";
import { createSimulatedFiles, createSimulatedStore } from "./simulatedParts.js";
import { startSimulatedPlayer } from "./startSimulatedPlayer.js";

/** Gives a seeded device a fresh token, so that no token need be kept between runs. */
async function claim(db, id) {
  const token = randomToken();
  const sql = "UPDATE devices SET token_hash = $2 WHERE id = $1";
  return (await db.run(sql, [id, hashToken(token)])) ? { id, token } : null;
}

async function startScreen({ deviceId, device }, { serverUrl, db, dataDir }) {
  const identity = await claim(db, deviceId);
  if (!identity) return null;
  const screen = { serverUrl, identity, device: { ...device, tz: LOCAL_ZONE } };
  if (device.osType !== "vendorOS") return startSimulatedPlayer(screen);

  const disk = { store: createSimulatedStore(), files: createSimulatedFiles() };
  const startPlayer = (host) => startSimulatedPlayer({ ...screen, ...disk, host });
  return startDevBox({ serverUrl, dataDir, startPlayer });
}

/** Brings the sample screens online. `box` is the one that runs Oriel OS. */
export async function startDevPlayers(options) {
  const screens = SAMPLE_SCREENS.filter((screen) => !screen.switchedOff);
  const players = await Promise.all(screens.map((screen) => startScreen(screen, options)));
  return {
    box: players[screens.findIndex(({ device }) => device.osType === "vendorOS")],
    stop: () => Promise.all(players.map((player) => player?.stop())),
  };
}
