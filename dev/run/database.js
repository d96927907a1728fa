import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { createEmptyDatabase, databaseExists, databaseUrl, onServer } from "../postgres.js";

const DEFAULT_DATABASE = "oriel_dev";
const DATA_ROOT = join(import.meta.dirname, "../.data");

async function connectOrCreate() {
  const url = process.env.DATABASE_URL || databaseUrl(DEFAULT_DATABASE);
  try {
    if (!process.env.DATABASE_URL) {
      await onServer(async (server) => {
        const exists = await databaseExists(server, DEFAULT_DATABASE);
        if (!exists) await createEmptyDatabase(server, DEFAULT_DATABASE);
      });
    }
    const client = new pg.Client(url);
    await client.connect();
    return { url, client };
  } catch (cause) {
    const advice = process.env.DATABASE_URL
      ? "Check that DATABASE_URL names a running server and a database that exists."
      : "Start it, with a role for your user that may create databases, or set DATABASE_URL.";
    throw new Error(`Cannot use PostgreSQL (${cause.message || cause.code}). ${advice}`, { cause });
  }
}

/** The sample data's folder, which the database remembers because its records point at the files. */
async function rememberedDataDir(client) {
  const { rows } = await client.query("SELECT to_regclass('dev_seed') AS seeded");
  if (!rows[0].seeded) return null;
  const [{ data_dir: dataDir }] = (await client.query("SELECT data_dir FROM dev_seed")).rows;
  if (existsSync(dataDir)) return dataDir;

  const archive = `earlier_${Date.now()}`;
  await client.query(`ALTER SCHEMA public RENAME TO ${archive}; CREATE SCHEMA public`);
  console.log(`The sample files are gone, so starting afresh. Old records: schema ${archive}.`);
  return null;
}

// Named with the database's id, so that one made again under the same name starts with no files.
async function dataDirOf(client) {
  const { rows } = await client.query(
    "SELECT oid FROM pg_database WHERE datname = current_database()",
  );
  return join(DATA_ROOT, `${client.database}-${rows[0].oid}`);
}

/** The development database's address, and the folder for the files that go with it. */
export async function prepareDatabase() {
  const { url, client } = await connectOrCreate();
  try {
    const dataDir = (await rememberedDataDir(client)) ?? (await dataDirOf(client));
    await mkdir(dataDir, { recursive: true });
    return { url, dataDir };
  } finally {
    await client.end();
  }
}
