import { z } from "zod";
import { playerChanges } from "../../core/players.js";
import { cityById } from "../cities/cities.js";
import { requireAdminToken } from "../deviceAdmin/guard.js";
import { ApiError, found } from "../errors/index.js";
import { announceScreens } from "../events/bus.js";
import { MAX_PAGE_SIZE, pageOf, pageQuery, toPage } from "../http/paging.js";
import { describePlayer, presentPlayers } from "./present.js";
import {
  deletePlayer,
  findPlayer,
  listPlayers,
  lockOwner,
  ownsPlaylists,
  updatePlayer,
} from "./queries.js";
import { playerDetailRecord, playerRecord } from "./records.js";

const listQuery = pageQuery(z.int()).extend({
  groupId: z.guid().optional(),
  ids: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(z.guid()).max(MAX_PAGE_SIZE))
    .optional(),
  q: z.string().max(100).optional(),
});

const announce = (tx, { id, ownerId, deviceId }, playerIds = [id]) =>
  announceScreens(tx, { ownerId, deviceIds: [deviceId], playerIds });

async function checkChanges(db, player, { cityId, storePlaylistIds = [] }) {
  if (cityId !== undefined && !cityById(cityId)) {
    throw new ApiError("invalid_input", { field: "cityId", message: "No city has this id." });
  }
  if (storePlaylistIds.length === 0) return;
  if (!player.capabilities.includes("offline")) throw new ApiError("capability_missing");
  found(await ownsPlaylists(db, player.ownerId, storePlaylistIds));
}

export function addPlayerRoutes(server) {
  const { db, route } = server;
  const access = "screens";

  route(
    {
      method: "GET",
      path: "/players",
      summary: "List screens",
      response: pageOf(playerRecord),
      access,
      query: listQuery,
    },
    async ({ account, query: { cursor, limit, ...filters } }) => {
      const rows = await listPlayers(db, account.id, {
        ...filters,
        after: cursor,
        limit: limit + 1,
      });
      const page = toPage(rows, limit, (row) => row.ordinal);
      return { ...page, items: await presentPlayers(server, page.items) };
    },
  );

  route(
    {
      method: "GET",
      path: "/players/:id",
      summary: "Get a screen with its state",
      response: playerDetailRecord,
      access,
    },
    ({ account, params }) => describePlayer(server, account.id, params.id),
  );

  route(
    {
      method: "PATCH",
      path: "/players/:id",
      summary: "Change a screen's name, sound, label, city or stored playlists",
      response: playerDetailRecord,
      access,
      body: playerChanges,
      errors: ["capability_missing"],
    },
    async ({ account, params, body }) => {
      const player = found(await findPlayer(db, account.id, params.id));
      await checkChanges(db, player, body);
      await db.transaction(async (tx) => {
        await updatePlayer(tx, player.id, body);
        await announce(tx, player);
      });
      return describePlayer(server, account.id, player.id);
    },
  );

  route(
    {
      method: "DELETE",
      path: "/players/:id",
      summary: "Unpair a screen",
      access,
      errors: ["pin_required"],
    },
    async ({ account, params, request }) => {
      const player = found(await findPlayer(db, account.id, params.id));
      await requireAdminToken(server, player.id, request.get("X-Admin-Token"));
      await db.transaction(async (tx) => {
        await lockOwner(tx, account.id);
        await deletePlayer(tx, player.id);
        await announce(tx, player, null);
      });
    },
  );
}
