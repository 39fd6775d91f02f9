import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface ThrowawayDatabase {
  url: string;
  runQuery<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

async function runQuery<Row extends QueryResultRow>(url: string, text: string, values?: unknown[]) {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(url).host}. Start PostgreSQL 15 or later there, ` +
        'or set DATABASE_URL to a server whose user may create databases.',
      { cause },
    );
  }
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `serverUrl`, whose own database stays untouched. */
export async function createThrowawayDatabase(
  serverUrl = String(process.env.DATABASE_URL || DEFAULT_DATABASE_URL),
): Promise<ThrowawayDatabase> {
  const name = `village_planner_test_${randomBytes(8).toString('hex')}`;
  await runQuery(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(serverUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
