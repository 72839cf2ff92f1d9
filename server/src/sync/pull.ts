import { SYNC_LIMITS, type PullReply } from '@bidtayaar/core/api';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Caller } from '../auth/sessions';
import type { Database } from '../db/database';
import { records } from '../db/schema';
import { toRecord } from './storedRecords';

/** The records written after `since`. Revisions are given out under the user's lock, so none can commit behind a cursor. */
export async function pull(
  db: Database,
  { userId, revision, researchConsent }: Caller,
  since: number,
): Promise<PullReply> {
  if (since >= revision)
    return { records: [], revivedPlans: [], cursor: revision, hasMore: false, researchConsent };

  const isOwn = eq(records.userId, userId);
  const rows = await db
    .select()
    .from(records)
    .where(and(isOwn, gt(records.revision, since)))
    .orderBy(records.revision)
    .limit(SYNC_LIMITS.batch + 1);
  const page = rows.slice(0, SYNC_LIMITS.batch);
  const cursor = page.at(-1)?.revision ?? revision;

  const revived = await db
    .select({ id: records.id })
    .from(records)
    .where(and(isOwn, gt(records.revivedAt, since), lte(records.revivedAt, cursor)));

  return {
    records: page.map(toRecord),
    revivedPlans: revived.map((plan) => plan.id),
    cursor,
    hasMore: rows.length > page.length,
    researchConsent,
  };
}
