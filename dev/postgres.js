import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

// Debian lets the current user in through the socket, and asks for a password over TCP.
function localServerUrl() {
  const { PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? "localhost");
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/postgres`;
}

const serverUrl = () => process.env.DATABASE_URL || localServerUrl();

/** The address of a database beside DATABASE_URL's, or else on the local PostgreSQL. */
export const databaseUrl = (name) => serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs `work(client)` on a connection from which databases can be made and dropped. */
export async function onServer(work) {
  const client = new pg.Client(serverUrl());
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function databaseExists(client, name) {
  const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
  return rowCount > 0;
}

export const createEmptyDatabase = (client, name) =>
  client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);

export const dropDatabase = (client, name) =>
  client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
