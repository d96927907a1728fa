import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { createTestDatabase } from "../../test/server/database.js";
import { connect } from "../db/connect.js";
import { ApiError } from "../errors/index.js";
import { createLockout, pruneLockouts } from "./lockout.js";

const database = await createTestDatabase();
const clock = createTestClock();
const [db, otherDb] = [1, 2].map(() => connect(database.url, { log: console, poolSize: 2 }));
after(async () => {
  await Promise.all([db.close(), otherDb.close()]);
  await database.drop();
});

const RULE = { name: "door", tries: 3, windowMs: 10 * MINUTE, lockMs: 5 * MINUTE };
const door = createLockout({ db, clock }, RULE);

const refuse = () => Promise.reject(new ApiError("not_found"));
const wrong = (key, lock = door) => lock.guard(key, refuse).catch((error) => error);
const right = (key, lock = door) => lock.guard(key, () => "open").catch((error) => error.code);

test("the last allowed failure starts the lock, which ends on time", async () => {
  assert.equal((await wrong("a")).details.triesLeft, 2);
  await wrong("a");
  const last = await wrong("a");
  assert.deepEqual([last.code, last.details.retryAfter], ["not_found", 300]);

  clock.jump(5 * MINUTE - 1);
  await pruneLockouts(db, clock.now());
  assert.equal(await right("a"), "rate_limited");
  assert.equal(await right("someone else"), "open");
  clock.jump(1);
  assert.equal(await right("a"), "open");
});

test("failures count within any window, not in fixed ones", async () => {
  for (const minutes of [0, 9, 2]) {
    clock.jump(minutes * MINUTE);
    await wrong("b");
  }
  assert.equal(await door.lockedUntil("b"), null);
  await wrong("b");
  assert.deepEqual(await door.lockedUntil("b"), new Date(clock.now() + 5 * MINUTE));
});

test("parallel tries through two pools get no more than their three", async () => {
  const locks = Array(10)
    .fill([door, createLockout({ db: otherDb, clock }, RULE)])
    .flat();
  const errors = await Promise.all(locks.map((lock) => wrong("c", lock)));
  assert.equal(errors.filter(({ code }) => code === "not_found").length, 3);
  assert.deepEqual(
    new Set(await Promise.all(locks.map((lock) => right("d", lock)))),
    new Set(["open"]),
  );
});

test("a success forgives earlier failures only where the rule says so", async () => {
  const forgiving = createLockout({ db, clock }, { ...RULE, name: "safe", resetOnSuccess: true });
  for (const [lock, triesLeft] of [
    [door, 1],
    [forgiving, 2],
  ]) {
    await wrong("e", lock);
    await right("e", lock);
    assert.equal((await wrong("e", lock)).details.triesLeft, triesLeft);
  }
});

test("a refused attempt leaves none of its writes", async () => {
  const attempt = (tx) =>
    tx.run("INSERT INTO artists (name, name_key) VALUES ('X', 'x')").then(refuse);
  await assert.rejects(door.guard("f", attempt), { code: "not_found" });
  assert.deepEqual(await db.rows("SELECT name FROM artists"), []);
});
