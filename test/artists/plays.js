import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { utcDay } from "../../core/plays.js";
import { registerDevice } from "../screens/walls.js";

/** A screen that the account has just paired, with an `api` that holds the device's token. */
export async function pairScreen(server, account) {
  const { code, token } = await registerDevice(server);
  const { body: player } = await account.api.post("/pairing", { code });
  return { id: player.id, api: server.as(token) };
}

/** A total of half-minute plays. `at` is any time on its day. */
export const totalOf = (work, seconds, at) => ({
  artworkId: work.id,
  day: utcDay(at),
  plays: Math.floor(seconds / 30),
  seconds,
});

/** Reports as a screen or as an account's phone, under a new counter unless one is given. */
export async function report({ api }, totals, counterId = randomUUID()) {
  const { status, body } = await api.post("/plays", { counterId, totals });
  assert.equal(status, 204, JSON.stringify(body));
}

/** An artist's account with `works`, one for each title. */
export async function makeArtist(server, titles, fields) {
  const account = await server.make.account({ access: ["artist"], ...fields });
  const works = [];
  for (const title of titles)
    works.push(await server.make.artwork({ title, artistId: account.artistId }));
  return { ...account, works };
}
