import { z } from "zod";
import { boxReportSchema } from "../../core/boxReport.js";
import { adminChanges } from "../../core/deviceAdmin.js";
import { announceChange } from "../changes.js";
import { found } from "../errors/index.js";
import { pageOf, pageQuery, toPage } from "../http/paging.js";
import { findPlaylist, listPlaylists } from "../playlists/queries.js";
import { findLatestRelease } from "../releases/queries.js";
import { changeBehindPin, loadAdministered } from "./administered.js";
import { readinessOf, settingsAfter } from "./exhibition.js";
import { adminRecord, presentAdmin, readinessRecord } from "./present.js";
import { storeReport, storeSettings } from "./queries.js";

export function addAdminRoutes(server, pinLock) {
  const { db, clock, route } = server;

  async function exhibitionOf(account, player) {
    const playlist = await findPlaylist(db, account.id, player.offlinePlaylistId);
    if (!playlist) return null;
    const now = clock.now();
    return (await readinessOf(db, { account, player, playlists: [playlist], now }))[0];
  }

  async function readAdmin(call) {
    const player = await loadAdministered(db, call);
    const [lockedUntil, exhibition, latest] = await Promise.all([
      pinLock.lockedUntil(player.playerId),
      exhibitionOf(call.account, player),
      findLatestRelease(db),
    ]);
    return presentAdmin(player, { lockedUntil, exhibition, latest, now: clock.now() });
  }

  route(
    {
      method: "GET",
      path: "/players/:id/admin",
      summary: "A vendorOS player's settings, versions and faults",
      access: "screens",
      response: adminRecord,
      errors: ["capability_missing"],
    },
    readAdmin,
  );

  route(
    {
      method: "PATCH",
      path: "/players/:id/admin",
      summary: "Change auto-recovery or the offline exhibition",
      access: "screens",
      body: adminChanges,
      response: adminRecord,
      errors: ["capability_missing", "pin_required", "playlist_not_stored"],
    },
    async (call) => {
      await changeBehindPin(server, call, async (tx, player) => {
        const { account, body: changes } = call;
        const settings = await settingsAfter(tx, { account, player, changes, now: clock.now() });
        await storeSettings(tx, player.playerId, settings);
      });
      return readAdmin(call);
    },
  );

  route(
    {
      method: "GET",
      path: "/players/:id/admin/playlists",
      summary: "How much of each of the account's playlists the player holds",
      access: "screens",
      query: pageQuery(z.int()),
      response: pageOf(readinessRecord),
      errors: ["capability_missing"],
    },
    async (call) => {
      const { account, query } = call;
      const player = await loadAdministered(db, call);
      const range = { before: query.cursor, limit: query.limit + 1 };
      const rows = await listPlaylists(db, account.id, range);
      const { items: playlists, next } = toPage(rows, query.limit, ({ ordinal }) => ordinal);
      const items = await readinessOf(db, { account, player, playlists, now: clock.now() });
      return { items, next };
    },
  );

  route(
    {
      method: "POST",
      path: "/devices/report",
      summary: "A supervisor's version, update progress and faults",
      access: "device",
      body: boxReportSchema,
      response: z.object({ autoRecovery: z.boolean() }),
    },
    ({ device: { playerId }, body }) =>
      db.transaction(async (tx) => {
        const { autoRecovery, changed } = found(await storeReport(tx, playerId, body, clock.now()));
        if (changed) await announceChange(tx, { playerId });
        return { autoRecovery };
      }),
  );
}
