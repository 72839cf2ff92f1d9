import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import path from 'node:path';
import { Client, Pool } from 'pg';
import { SECOND } from '../time';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const connectionTimeoutMillis = 5 * SECOND;

// Without these, requests behind one stalled transaction would hold every connection for good.
const PATIENCE = { lock_timeout: 4 * SECOND, idle_in_transaction_session_timeout: 30 * SECOND };

export function openDatabase(connectionString: string, onConnectionLost: (error: Error) => void): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis, ...PATIENCE });
  // A dropped connection with no listener ends the process. The pool repeats the event for idle ones.
  pool.on('connect', (client) => client.on('error', onConnectionLost)).on('error', () => undefined);
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Takes a lock first, so that several copies of the server can start together. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('bidtayaar migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: path.join(__dirname, '../../migrations') });
  } finally {
    await client.end();
  }
}
