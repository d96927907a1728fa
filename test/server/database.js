import { hash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import {
  createEmptyDatabase,
  databaseExists,
  databaseUrl,
  dropDatabase,
  onServer,
} from "../../dev/postgres.js";

const MIGRATIONS_DIR = join(import.meta.dirname, "../../server/migrations");
const TEMPLATE_PREFIX = "oriel_template_";

function templateName() {
  const files = readdirSync(MIGRATIONS_DIR).map(
    (file) => file + readFileSync(join(MIGRATIONS_DIR, file), "utf8"),
  );
  return TEMPLATE_PREFIX + hash("sha256", files.join()).slice(0, 12);
}

async function buildTemplate(client, template) {
  const { rows } = await client.query(
    "SELECT datname FROM pg_database WHERE starts_with(datname, $1)",
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of rows) await dropDatabase(client, datname);

  // Loaded here because most runs find their template ready.
  const { migrate } = await import("../../server/db/migrate.js");
  const draft = `${TEMPLATE_PREFIX}draft`;
  await createEmptyDatabase(client, draft);
  await migrate(databaseUrl(draft));
  await client.query(`ALTER DATABASE ${draft} RENAME TO ${template}`);
}

/** A database of the caller's own, copied from a template that is migrated once, or `empty`. */
export async function createTestDatabase({ empty = false } = {}) {
  const name = `oriel_test_${randomBytes(6).toString("hex")}`;
  await onServer(async (client) => {
    if (empty) return createEmptyDatabase(client, name);
    // Held until this connection ends.
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [TEMPLATE_PREFIX]);
    const template = templateName();
    if (!(await databaseExists(client, template))) await buildTemplate(client, template);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  });
  return {
    name,
    url: databaseUrl(name),
    drop: () => onServer((client) => dropDatabase(client, name)),
  };
}
