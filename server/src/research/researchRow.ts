import { answersOf, assessEligibility, blankPlan, weighEffort, withRecords } from '@bidtayaar/core';
import { and, desc, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { records, researchRows } from '../db/schema';
import { PLAN_ID, storedRecords } from '../sync/storedRecords';

/** Derives the user's one row from the plan that they edited last, by the same rules as the screens. */
export async function refreshResearchRow(tx: Queries, userId: string): Promise<void> {
  const [newest] = await tx
    .select({ planId: PLAN_ID })
    .from(records)
    .where(and(eq(records.userId, userId), ne(records.kind, 'profile'), isNotNull(records.data)))
    .orderBy(desc(records.updatedAt))
    .limit(1);
  const planId = newest?.planId ?? '';

  const stored = await storedRecords(tx, userId, inArray(records.id, ['profile', planId]));
  const sections = stored.filter((record) => record.kind !== 'profile');
  const answers = answersOf(withRecords(blankPlan(planId), sections));
  const row = {
    category: assessEligibility(answers.plan).category,
    verdict: weighEffort(answers).verdict,
    language: stored.find((record) => record.kind === 'profile')?.data?.language ?? null,
  };
  await tx
    .insert(researchRows)
    .values({ userId, ...row })
    .onConflictDoUpdate({ target: researchRows.userId, set: row });
}
