import { isLicensed, playsOnScreens } from "../../core/access.js";
import { commandInput, groupCommandInput } from "../../core/players.js";
import { isVisibleTo } from "../catalogue/present.js";
import { findWork } from "../catalogue/queries.js";
import { requireAdminToken } from "../deviceAdmin/guard.js";
import { ApiError, found } from "../errors/index.js";
import { ownsGroup } from "../groups/queries.js";
import { findPlayer, ownsPlaylists } from "../players/queries.js";
import { batchRecord, commandRecord } from "../players/records.js";
import { findCommand, listBatch } from "./queries.js";

export function addCommandRoutes(server, dispatch) {
  const { db, clock, route } = server;
  const access = "screens";

  async function checkContent(account, { artworkId, playlistId }) {
    if (playlistId) found(await ownsPlaylists(db, account.id, [playlistId]));
    if (!artworkId) return;
    const work = found(await findWork(db, artworkId));
    found(isVisibleTo(account, work));
    const licensed = isLicensed(account, work);
    if (!playsOnScreens(account, { licensed }, clock.now())) throw new ApiError("artwork_locked");
  }

  async function give(account, { kind, payload }, target) {
    await checkContent(account, payload ?? {});
    return dispatch({ ownerId: account.id, kind, payload: payload ?? {}, ...target });
  }

  async function describeBatch(id) {
    return { id, items: await listBatch(db, id), next: null };
  }

  route(
    {
      method: "POST",
      path: "/players/:id/commands",
      summary: "Send a screen a command, and wait up to a second for its ack",
      response: commandRecord,
      access,
      body: commandInput,
      errors: ["player_offline", "capability_missing", "artwork_locked", "pin_required"],
    },
    async ({ account, params: { id: playerId }, body, request }) => {
      if (body.kind === "applyUpdate") {
        found(await findPlayer(db, account.id, playerId));
        await requireAdminToken(server, playerId, request.get("X-Admin-Token"));
      }
      const { order, commands } = await give(account, body, { audience: "screen", playerId });
      const { id, state, error, refusal } = found(commands[0]);
      if (refusal) throw new ApiError(refusal);
      const { kind, payload, createdAt } = order;
      return { id, playerId, kind, payload, state, error: error ?? null, createdAt };
    },
  );

  route(
    {
      method: "GET",
      path: "/commands/:id",
      summary: "Get a command",
      response: commandRecord,
      access,
    },
    async ({ account, params }) => found(await findCommand(db, account.id, params.id)),
  );

  route(
    {
      method: "POST",
      path: "/groups/:id/commands",
      summary: "Send a group's screens a command, and get one result for each",
      response: batchRecord,
      access,
      body: groupCommandInput,
      errors: ["artwork_locked"],
    },
    async ({ account, params: { id: groupId }, body }) => {
      found(await ownsGroup(db, account.id, groupId));
      const { playerIds } = body;
      const target = { audience: playerIds ? "retry" : "group", groupId, playerIds };
      const { order } = await give(account, body, target);
      return describeBatch(order.batchId);
    },
  );

  route(
    {
      method: "GET",
      path: "/groups/:id/commands/:batchId",
      summary: "Get the results of a group's command",
      response: batchRecord,
      access,
    },
    async ({ account, params }) => {
      found(await ownsGroup(db, account.id, params.id));
      const batch = await describeBatch(params.batchId);
      return found(batch.items[0]?.groupId === params.id && batch);
    },
  );
}
