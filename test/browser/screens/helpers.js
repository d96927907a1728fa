import { STATUS_INTERVAL_MS } from "../../../core/protocol.js";
import { pairWall } from "../../screens/walls.js";
import { created } from "../../server/client.js";

/** The row whose name starts with `start`. */
export const row = (phone, start, role = "button") =>
  phone.page.getByRole(role, { name: new RegExp(`^${start}`) });

export const checked = (phone, role, name) =>
  phone.page.getByRole(role, { name, exact: true, checked: true });

/** A scripted display that stays online for as long as a slow browser needs. */
export async function scriptedWall(server, account, options) {
  const wall = await pairWall(server, account, { tz: "UTC", ...options });
  const pings = setInterval(() => wall.send({ type: "ping" }), STATUS_INTERVAL_MS);
  wall.socket.on("close", () => clearInterval(pings));
  return wall;
}

/** Schedules a playlist on a wall or a group, on Mondays from 09:00 to 12:00 unless told otherwise. */
export function schedule(account, target, playlist, timing) {
  return created(
    account.api.post("/schedules", {
      targetType: target.playerIds ? "group" : "player",
      targetId: target.id,
      playlistId: playlist.id,
      weekdays: [1],
      start: "09:00",
      end: "12:00",
      tz: "UTC",
      ...timing,
    }),
  );
}

export const ALWAYS = { weekdays: [0, 1, 2, 3, 4, 5, 6], start: "00:00", end: "24:00" };

export const listed = async (account, path) => (await account.api.get(path)).body.items;
