import { z } from "zod";
import { groupInput } from "../../core/players.js";
import { ApiError, found } from "../errors/index.js";
import { pageOf, pageQuery, toPage } from "../http/paging.js";
import { presentPlayers } from "../players/present.js";
import { lockOwner } from "../players/queries.js";
import { groupRecord } from "../players/records.js";
import { setMembers } from "./members.js";
import * as groups from "./queries.js";

export const MAX_GROUPS = 500;

export function addGroupRoutes(server) {
  const { db, clock, route } = server;
  const access = "screens";

  async function presenterFor(rows) {
    const previews = await presentPlayers(server, await groups.listPreviews(db, rows));
    return ({ ordinal, ...group }) => ({
      ...group,
      previews: previews.filter((player) => player.groupId === group.id),
    });
  }

  async function describeGroup(ownerId, id) {
    const row = found(await groups.findGroup(db, ownerId, id));
    return (await presenterFor([row]))(row);
  }

  const editGroup = (ownerId, id, edit) =>
    db.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      await edit(tx, found(await groups.findGroup(tx, ownerId, id)));
    });

  route(
    {
      method: "GET",
      path: "/groups",
      summary: "List groups",
      response: pageOf(groupRecord),
      access,
      query: pageQuery(z.int()),
    },
    async ({ account, query: { cursor, limit } }) => {
      const rows = await groups.listGroups(db, account.id, { after: cursor, limit: limit + 1 });
      return toPage(rows, limit, (row) => row.ordinal, await presenterFor(rows));
    },
  );

  route(
    {
      method: "POST",
      path: "/groups",
      summary: "Create a group",
      response: groupRecord,
      access,
      body: groupInput,
      status: 201,
      errors: ["capability_missing", "group_limit"],
    },
    async ({ account: { id: ownerId }, body }) => {
      const id = await db.transaction(async (tx) => {
        await lockOwner(tx, ownerId);
        if ((await groups.countGroups(tx, ownerId)) >= MAX_GROUPS)
          throw new ApiError("group_limit");
        const group = await groups.insertGroup(tx, ownerId, body.name);
        await setMembers(tx, { ...group, ownerId, playerIds: [] }, body.playerIds, clock.now());
        return group.id;
      });
      return describeGroup(ownerId, id);
    },
  );

  route(
    { method: "GET", path: "/groups/:id", summary: "Get a group", response: groupRecord, access },
    ({ account, params }) => describeGroup(account.id, params.id),
  );

  route(
    {
      method: "PATCH",
      path: "/groups/:id",
      summary: "Rename a group or change its members",
      response: groupRecord,
      access,
      body: groupInput.partial(),
      errors: ["capability_missing"],
    },
    async ({ account, params, body }) => {
      await editGroup(account.id, params.id, async (tx, group) => {
        await groups.renameGroup(tx, group.id, body.name ?? group.name);
        await setMembers(tx, group, body.playerIds ?? group.playerIds, clock.now());
      });
      return describeGroup(account.id, params.id);
    },
  );

  route(
    { method: "DELETE", path: "/groups/:id", summary: "Delete a group and its schedules", access },
    ({ account, params }) =>
      editGroup(account.id, params.id, async (tx, group) => {
        await setMembers(tx, group, [], clock.now());
        await groups.deleteGroup(tx, group.id);
      }),
  );
}
