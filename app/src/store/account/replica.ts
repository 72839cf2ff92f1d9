import {
  beatsServerCopy,
  blankPlan,
  childrenOf,
  editedRecords,
  findRecord,
  planIdOf,
  recordKey,
  withRecords,
  type Plan,
  type PlanRecord,
  type SyncRecord,
} from '@bidtayaar/core';
import type { PullReply } from '@bidtayaar/core/api';
import { withMarks, type Saved } from '../state';

/** The phone's copy of an account: its records, which of them are unsent, and how far it has pulled. */
export type Replica = Pick<Saved, 'profile' | 'plans' | 'pending'> & {
  cursor: number;
  /** Set when a plan came back from deletion, which leaves more to send or fetch. */
  isUnsettled?: boolean;
};

/** A changed plan goes with all its children, in case the server dropped them; a changed child, with its plan. */
export function outgoing({ profile, plans, pending }: Saved): SyncRecord[] {
  const planRecords = Object.values(plans).flatMap((plan) => {
    const marks = new Set(pending[plan.id]);
    if (marks.size === 0) return [];
    const isWanted = (record: PlanRecord): boolean => record.kind === 'plan' || marks.has(recordKey(record));
    return marks.has(recordKey(plan.plan)) ? editedRecords(plan) : editedRecords(plan).filter(isWanted);
  });
  return profile && pending.profile?.length ? [profile, ...planRecords] : planRecords;
}

/** Unsent work that is newer than its plan's deletion brings the plan back, stamped just above the tombstone. */
function rescue(own: Plan, marks: string[], copies: PlanRecord[]): PlanRecord | null {
  const tombstone = copies.find((copy) => copy.kind === 'plan' && copy.deleted);
  if (!tombstone || beatsServerCopy(own.plan, tombstone)) return null;
  const hasNewerWork = childrenOf(own).some(
    (child) => marks.includes(recordKey(child)) && beatsServerCopy(child, tombstone),
  );
  return hasNewerWork ? { ...own.plan, updatedAt: tombstone.updatedAt + 1 } : null;
}

/** Takes each server copy that is at least as new as the phone's, and only then clears its mark. */
export function adopt(replica: Replica, copies: SyncRecord[]): Replica {
  const next = { ...replica, plans: { ...replica.plans }, pending: { ...replica.pending } };
  const byPlan = new Map<string, PlanRecord[]>();

  for (const copy of copies) {
    if (copy.kind !== 'profile') {
      byPlan.set(planIdOf(copy), [...(byPlan.get(planIdOf(copy)) ?? []), copy]);
    } else if (!next.profile || !beatsServerCopy(next.profile, copy)) {
      next.profile = copy;
      next.pending.profile = [];
    }
  }

  for (const [id, records] of byPlan) {
    const own = next.plans[id] ?? blankPlan(id);
    const rescued = rescue(own, next.pending[id] ?? [], records);
    if (rescued) {
      next.plans[id] = withRecords(own, [rescued]);
      next.pending = withMarks(next.pending, [rescued]);
      next.isUnsettled = true;
      continue;
    }
    const taken = records.filter((copy) => !beatsServerCopy(findRecord(own, copy) ?? copy, copy));
    const takenKeys = new Set(taken.map(recordKey));
    const plan = withRecords(own, taken);
    const stillHeld = (key: string): boolean => !plan.plan.deleted || key === recordKey(plan.plan);
    next.plans[id] = plan;
    next.pending[id] = (next.pending[id] ?? []).filter((key) => !takenKeys.has(key) && stillHeld(key));
    // The phone dropped this plan's children when it was deleted, and they lie behind the cursor.
    if (own.plan.deleted && !plan.plan.deleted) Object.assign(next, { cursor: 0, isUnsettled: true });
  }
  return next;
}

export function applyPull(replica: Replica, pages: PullReply[]): Replica {
  let next = replica;
  let mustStartOver = false;
  for (const { records, revivedPlans, cursor } of pages) {
    const revived = revivedPlans.flatMap((id) => next.plans[id] ?? []);
    next = adopt(
      { ...next, cursor, pending: withMarks(next.pending, revived.flatMap(editedRecords)) },
      records,
    );
    next.isUnsettled ||= revived.length > 0;
    mustStartOver ||= next.cursor !== cursor;
  }
  return mustStartOver ? { ...next, cursor: 0 } : next;
}
