import {
  answersOf,
  planIdOf,
  recordKey,
  type Language,
  type Plan,
  type RecordOf,
  type SyncRecord,
} from '@bidtayaar/core';
import type { HelpDraft, Session } from '@bidtayaar/core/api';
import type { StoreApi } from 'zustand/vanilla';

export interface Account {
  id: string;
  email: string;
  /** While `choosing` what to merge, the plans are still the guest's. `expired` waits for a new sign-in. */
  phase: 'choosing' | 'active' | 'expired';
  cursor: number;
  lastSyncAt: number | null;
  researchConsent: boolean;
}

/** Everything that is kept on the device. */
export interface Saved {
  profile: RecordOf<'profile'> | null;
  plans: Record<string, Plan>;
  activePlanId: string | null;
  /** Keys of the records that the server has yet to confirm, under their plan's id or "profile". */
  pending: Record<string, string[]>;
  account: Account | null;
  helpDraft: HelpDraft | null;
}

export interface State extends Saved {
  /** What screens show while there is no plan. The first edit makes it real. */
  draftPlan: Plan;
  /** Rises with each edit by the owner, and not with what sync brings. */
  editCount: number;
  /** Rises each time the device is wiped. */
  wipeCount: number;
}

export type Store = StoreApi<State>;

export const NOTHING_SAVED: Saved = {
  profile: null,
  plans: {},
  activePlanId: null,
  pending: {},
  account: null,
  helpDraft: null,
};

export function newAccount({ user }: Session, phase: Account['phase']): Account {
  return { ...user, phase, cursor: 0, lastSyncAt: null, researchConsent: false };
}

export function languageOf({ profile }: Saved): Language | null {
  return profile?.data?.language ?? null;
}

/** Oldest first. */
export function livePlans(plans: Saved['plans']): Plan[] {
  const createdAt = (plan: Plan): number => answersOf(plan).plan.createdAt;
  return Object.values(plans)
    .filter((plan) => !plan.plan.deleted)
    .sort((a, b) => createdAt(a) - createdAt(b) || (a.id < b.id ? -1 : 1));
}

export function activePlan(state: State): Plan {
  const chosen = state.plans[state.activePlanId ?? ''];
  return chosen && !chosen.plan.deleted ? chosen : (livePlans(state.plans)[0] ?? state.draftPlan);
}

/** The account whose plans the phone holds, or null while they are a guest's. */
export function ownerOf({ account }: Saved): Account | null {
  return account?.phase === 'choosing' ? null : account;
}

export function isSignedIn({ account }: Saved): boolean {
  return account?.phase === 'active';
}

export function pendingChanges({ pending }: Saved): number {
  return Object.values(pending).reduce((count, keys) => count + keys.length, 0);
}

export function withMarks(pending: Saved['pending'], records: SyncRecord[]): Saved['pending'] {
  const marks = { ...pending };
  for (const record of records) {
    const keys = marks[planIdOf(record)] ?? [];
    if (!keys.includes(recordKey(record))) marks[planIdOf(record)] = [...keys, recordKey(record)];
  }
  return marks;
}
