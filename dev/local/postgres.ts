import { environment } from '@bidtayaar/server/src/command';
import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const LOCAL_DEFAULT = 'postgres://bidtayaar:bidtayaar@127.0.0.1:5432/bidtayaar';
const NO_SUCH_DATABASE = '3D000';
const UNICODE = `encoding 'UTF8' template template0`;

export class PostgresUnavailable extends Error {
  constructor(cause: unknown) {
    const { code, message } = cause as NodeJS.ErrnoException;
    super(
      `PostgreSQL at ${new URL(databaseUrl()).host} could not be used: ${message || code}.\n` +
        'Start it and create the role as the README shows, or set DATABASE_URL in .env.',
    );
  }
}

function databaseUrl(name?: string): string {
  const url = new URL(environment().DATABASE_URL || LOCAL_DEFAULT);
  if (name) url.pathname = `/${name}`;
  return url.href;
}

export async function query<Row>(url: string, text: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

async function administer(statement: string): Promise<void> {
  await query(databaseUrl('postgres'), statement).catch((error: unknown) => {
    throw new PostgresUnavailable(error);
  });
}

/** The address of the development database, which is created if it is missing. */
export async function developmentDatabase(): Promise<string> {
  const url = databaseUrl();
  await query(url, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== NO_SUCH_DATABASE) throw new PostgresUnavailable(error);
    return administer(
      `create database ${escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)))} ${UNICODE}`,
    );
  });
  return url;
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database for one test file or benchmark. */
export async function scratchDatabase(): Promise<ScratchDatabase> {
  const name = `bidtayaar_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} ${UNICODE}`);
  return { url: databaseUrl(name), drop: () => administer(`drop database ${name}`) };
}
