import { z } from "zod";
import {
  scheduleChanges,
  scheduleDraft,
  scheduleInput,
  splitAtMidnight,
} from "../../core/scheduleInput.js";
import { found } from "../errors/index.js";
import { pageOf, pageQuery, toPage } from "../http/paging.js";
import { parseInput } from "../http/route.js";
import { lockOwner } from "../players/queries.js";
import { savedScheduleRecord, scheduleRecord } from "../players/records.js";
import { removeEntry, saveEntries } from "./edit.js";
import { findSchedule, listSchedules, presentSchedule } from "./queries.js";

const maySplit = { splitAtMidnight: z.boolean().optional() };

const listQuery = pageQuery(z.int()).extend({
  targetType: z.enum(["player", "group"]).optional(),
  targetId: z.guid().optional(),
  playlistId: z.guid().optional(),
});

export function addScheduleRoutes(server) {
  const { db, clock, route } = server;
  const access = "screens";
  const errors = ["schedule_overlap", "schedule_limit", "capability_missing"];

  const inTurn = (ownerId, work) =>
    db.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      return work(tx);
    });

  async function save(tx, ownerId, { splitAtMidnight: split, ...draft }) {
    const entries = split && draft.end < draft.start ? splitAtMidnight(draft) : [draft];
    for (const entry of entries) parseInput(scheduleInput, entry);
    const [schedule, morning = null] = await saveEntries(tx, ownerId, entries, clock.now());
    return split ? { ...schedule, morning } : schedule;
  }

  route(
    {
      method: "GET",
      path: "/schedules",
      summary: "List schedule entries",
      response: pageOf(scheduleRecord),
      access,
      query: listQuery,
    },
    async ({ account, query: { cursor, limit, ...filters } }) => {
      const page = { ...filters, after: cursor, limit: limit + 1 };
      const rows = await listSchedules(db, account.id, page);
      return toPage(rows, limit, (row) => row.ordinal, presentSchedule);
    },
  );

  route(
    {
      method: "POST",
      path: "/schedules",
      summary: "Add a schedule entry",
      response: savedScheduleRecord,
      access,
      body: scheduleDraft.extend(maySplit),
      status: 201,
      errors,
    },
    ({ account, body }) => inTurn(account.id, (tx) => save(tx, account.id, body)),
  );

  route(
    {
      method: "PATCH",
      path: "/schedules/:id",
      summary: "Change a schedule entry",
      response: savedScheduleRecord,
      access,
      body: scheduleChanges.extend(maySplit),
      errors,
    },
    ({ account, params, body }) =>
      inTurn(account.id, async (tx) => {
        const stored = found(await findSchedule(tx, account.id, params.id));
        return save(tx, account.id, { ...stored, ...body });
      }),
  );

  route(
    { method: "DELETE", path: "/schedules/:id", summary: "Remove a schedule entry", access },
    ({ account, params }) =>
      inTurn(account.id, async (tx) => {
        const stored = found(await findSchedule(tx, account.id, params.id));
        await removeEntry(tx, account.id, stored, clock.now());
      }),
  );
}
