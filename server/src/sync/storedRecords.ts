import type { SyncRecord } from '@bidtayaar/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { records } from '../db/schema';

/** What `planIdOf` is, in SQL. */
export const PLAN_ID = sql<string>`split_part(${records.id}, ':', 1)`;

export function toRecord({ kind, id, updatedAt, data }: typeof records.$inferSelect): SyncRecord {
  return { kind, id, updatedAt, deleted: data === null, data } as SyncRecord;
}

export async function storedRecords(
  db: Queries,
  userId: string,
  which: SQL | undefined,
): Promise<SyncRecord[]> {
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), which));
  return rows.map(toRecord);
}
