import { planIdOf, recordKey, type SyncRecord } from '@bidtayaar/core';
import { SYNC_LIMITS, type PushReply } from '@bidtayaar/core/api';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { records, users, type User } from '../db/schema';
import { refreshResearchRow } from '../research/researchRow';
import { judge } from './judge';
import { PLAN_ID, storedRecords } from './storedRecords';

type Stored = Map<string, SyncRecord>;

async function storedCopies(tx: Queries, user: User, pushed: (SyncRecord | null)[]): Promise<Stored> {
  const ids = new Set(pushed.flatMap((record) => (record ? [record.id, planIdOf(record)] : [])));
  const copies = await storedRecords(tx, user.id, sql`${records.id} = any(${sql.param([...ids])})`);
  return new Map(copies.map((copy) => [recordKey(copy), copy]));
}

/** One statement with one parameter, however many records there are. */
async function write(tx: Queries, user: User, winners: SyncRecord[], stored: Stored): Promise<void> {
  const rows = winners.map((record, index) => {
    const revision = user.revision + index + 1;
    const isRevived = record.kind === 'plan' && !record.deleted && stored.get(recordKey(record))?.deleted;
    return {
      ...record,
      user_id: user.id,
      updated_at: record.updatedAt,
      revision,
      revived_at: isRevived ? revision : null,
    };
  });
  await tx.execute(sql`
    insert into records select * from jsonb_populate_recordset(null::records, ${JSON.stringify(rows)})
    on conflict (user_id, id, kind) do update set
      updated_at = excluded.updated_at, data = excluded.data, revision = excluded.revision,
      revived_at = coalesce(excluded.revived_at, records.revived_at)`);
}

async function removeChildren(tx: Queries, user: User, planIds: string[]): Promise<number> {
  if (planIds.length === 0) return 0;
  const { rowCount } = await tx
    .delete(records)
    .where(and(eq(records.userId, user.id), ne(records.kind, 'plan'), inArray(PLAN_ID, planIds)));
  return rowCount ?? 0;
}

export async function push(tx: Queries, user: User, pushed: (SyncRecord | null)[]): Promise<PushReply> {
  const stored = await storedCopies(tx, user, pushed);
  const { winners, reply } = judge(pushed, stored, SYNC_LIMITS.accountRecords - user.recordCount);
  if (winners.length === 0) return reply;

  await write(tx, user, winners, stored);
  const added = winners.filter((record) => !stored.has(recordKey(record))).length;
  const deletedPlans = winners.filter((record) => record.kind === 'plan' && record.deleted);
  const removed = await removeChildren(tx, user, deletedPlans.map(planIdOf));
  await tx
    .update(users)
    .set({ revision: user.revision + winners.length, recordCount: user.recordCount + added - removed })
    .where(eq(users.id, user.id));

  if (user.researchConsentAt) await refreshResearchRow(tx, user.id);
  return reply;
}
