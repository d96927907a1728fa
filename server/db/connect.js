import pg from "pg";
import { MINUTE, SECOND } from "../../core/clock.js";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar day is no instant; pg would otherwise place it in the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

const camelCase = (name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

const statements = new Map();

function statementFor(text) {
  if (!statements.has(text)) statements.set(text, { name: `oriel_${statements.size}` });
  return statements.get(text);
}

/**
 * `rows`, `row` and `run` prepare their SQL once per connection and answer in camel case, so
 * their text must be constant. `query` is pg's own.
 */
function queriesOn(client) {
  async function rows(text, values = []) {
    const statement = statementFor(text);
    const result = await client.query({ name: statement.name, text, values, rowMode: "array" });
    statement.keys ??= result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      for (let i = 0; i < cells.length; i += 1) row[statement.keys[i]] = cells[i];
      return row;
    });
  }

  return {
    rows,
    row: async (text, values) => (await rows(text, values))[0] ?? null,
    async run(text, values = []) {
      const result = await client.query({ name: statementFor(text).name, text, values });
      return result.rowCount;
    },
    query: (...args) => client.query(...args),
  };
}

/** pg wants one query at a time on a connection, so those started together take turns. */
function inTurn(client) {
  let last = Promise.resolve();
  return {
    query(...args) {
      const run = () => client.query(...args);
      last = last.then(run, run);
      return last;
    },
  };
}

export function connect(url, { log, poolSize = 10 }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10 * SECOND,
    // Kept open, so that a command after a quiet spell pays for no new connection.
    idleTimeoutMillis: 10 * MINUTE,
    keepAlive: true,
    types,
  });
  // Without a listener on both, a dropped connection ends the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    client.on("error", (error) => log.warn(`Lost a database connection: ${error.message}`));
  });

  async function transaction(work) {
    const client = await pool.connect();
    const tx = { ...queriesOn(inTurn(client)), transaction: (nested) => nested(tx) };
    let broken = false;
    try {
      await tx.query("BEGIN");
      const result = await work(tx);
      await tx.query("COMMIT");
      return result;
    } catch (error) {
      await tx.query("ROLLBACK").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, url, close: () => pool.end() };
}
