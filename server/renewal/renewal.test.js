import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY } from "../../core/clock.js";
import { MAX_DOWNLOADS } from "../../core/downloads.js";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());

const renew = (account, artworkIds) => account.api.post("/downloads/renew", { artworkIds });
const work = await t.make.artwork();

test("one request locks what is out of tier, withdrawn or unknown, and dates the rest", async () => {
  const until = t.clock.now() + 10 * DAY;
  const ann = await t.make.account({ viewingAccessUntil: until });
  const premium = await t.make.artwork({ accessTier: "premium" });
  const withdrawn = await t.make.artwork({ reviewStatus: "withdrawn" });
  const lockedIds = [premium.id, withdrawn.id, randomUUID()];

  assert.deepEqual((await renew(ann, [work.id, ...lockedIds])).body, {
    accessCheckedAt: new Date(t.clock.now()).toISOString(),
    viewingAccessUntil: new Date(until).toISOString(),
    lockedIds,
  });
});

test("everything is locked without the view flag or once viewing access has ended", async () => {
  const cases = [
    { access: ["screens"] },
    { viewingAccessUntil: t.clock.now() },
    { viewingAccessUntil: null },
  ];
  for (const fields of cases) {
    const { body } = await renew(await t.make.account(fields), [work.id]);
    assert.deepEqual(body.lockedIds, [work.id]);
  }
});

test("a full phone fits in one request, and more is refused", async () => {
  const ann = await t.make.account();
  const ids = Array.from({ length: MAX_DOWNLOADS }, () => randomUUID());
  assert.equal((await renew(ann, ids)).body.lockedIds.length, MAX_DOWNLOADS);
  assert.equal(outcome(await renew(ann, [...ids, work.id])), "400 invalid_input");
});
