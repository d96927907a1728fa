import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { findAccountByEmail } from "../../server/accounts/queries.js";
import { TEST_LOGINS } from "./logins.js";

// Sample history would otherwise fill the mailbox with a year of notices.
const silentMailer = { send: async () => {} };

/** Marks an empty database as the sample one. False if it holds somebody's own records. */
async function claimDatabase(db, dataDir) {
  const { seeded, used } = await db.row(
    `SELECT to_regclass('dev_seed') IS NOT NULL AS seeded,
       EXISTS (SELECT FROM users) OR EXISTS (SELECT FROM artists) AS used`,
  );
  if (seeded || used) return seeded;
  await db.transaction(async (tx) => {
    await tx.query("CREATE TABLE dev_seed (data_dir text NOT NULL, steps text[] NOT NULL)");
    await tx.query("INSERT INTO dev_seed VALUES ($1, '{}')", [dataDir]);
  });
  return true;
}

async function testAccounts(db) {
  const accounts = {};
  for (const [key, { email }] of Object.entries(TEST_LOGINS)) {
    accounts[key] = await findAccountByEmail(db, email);
  }
  return accounts;
}

/**
 * Runs each file in steps/ that this database has not had, in order and each all or nothing.
 * Returns whether the database holds the sample data.
 */
export async function seedDatabase(services, { dataDir, onStep }) {
  const { db } = services;
  if (!(await claimDatabase(db, dataDir))) return false;

  const { steps: done } = await db.row("SELECT steps FROM dev_seed");
  const files = await readdir(join(import.meta.dirname, "steps"));
  for (const file of files.filter((name) => /^\d+-.+\.js$/.test(name) && !done.includes(name))) {
    onStep(file.replace(/^\d+-|\.js$/g, ""));
    const { seed } = await import(`./steps/${file}`);
    await db.transaction(async (tx) => {
      const accounts = await testAccounts(tx);
      await seed({ ...services, db: tx, mailer: silentMailer, accounts, dataDir });
      await tx.run("UPDATE dev_seed SET steps = steps || $1::text", [file]);
    });
  }
  return true;
}
