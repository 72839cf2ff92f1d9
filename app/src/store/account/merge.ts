import {
  childrenOf,
  editedRecords,
  findRecord,
  hasContent,
  lastEditOf,
  revise,
  withRecords,
  type Plan,
  type PlanRecord,
} from '@bidtayaar/core';
import type { PullReply } from '@bidtayaar/core/api';
import { activePlan, livePlans, withMarks, type Account, type Saved, type State } from '../state';
import { applyPull } from './replica';

export type MergeChoice = 'merge' | 'device' | 'cloud';
type Plans = Saved['plans'];

/** Plans worth keeping: one that was only started holds nothing, and must not hide a real one. */
export function realPlans(plans: Plans): Plan[] {
  return livePlans(plans).filter(hasContent);
}

/** The plan that was showing, unless it is empty or gone and a real one has just arrived. */
export function planToShow(before: State, plans: Plans): string | null {
  const showing = plans[activePlan(before).id];
  if (showing && hasContent(showing)) return showing.id;
  const arrivals = realPlans(plans).filter(({ id }) => !before.plans[id] || !hasContent(before.plans[id]));
  return arrivals.sort((a, b) => lastEditOf(b) - lastEditOf(a))[0]?.id ?? before.activePlanId;
}

export function cloudPlans(pages: PullReply[]): Plans {
  return applyPull({ profile: null, plans: {}, pending: {}, cursor: 0 }, pages).plans;
}

export function markEverything({ profile, plans }: Pick<Saved, 'profile' | 'plans'>): Saved['pending'] {
  return withMarks({}, [...(profile ? [profile] : []), ...Object.values(plans).flatMap(editedRecords)]);
}

/** The phone's version of a cloud plan, stamped to win over it. With no such version, its tombstone. */
function overrule(inCloud: Plan, onDevice: Plan | undefined, now: number): Plan {
  if (!onDevice) return withRecords(inCloud, [revise(inCloud.plan, null, now)]);
  const winners = [inCloud.plan, ...childrenOf(inCloud)].map(
    (record) =>
      revise<PlanRecord['kind']>(record, findRecord(onDevice, record)?.data ?? null, now) as PlanRecord,
  );
  return withRecords(onDevice, winners);
}

function plansToSend(device: Plans, cloud: Plans, choice: MergeChoice, now: number): Plan[] {
  if (choice === 'cloud') return [];
  const own = livePlans(cloud).length > 0 ? realPlans(device) : livePlans(device);
  if (choice === 'merge') return own;
  return [...own, ...livePlans(cloud).map((plan) => overrule(plan, device[plan.id], now))];
}

/** Makes the guest's plans the account's, in the way that the owner chose. */
export function merged(
  saved: State,
  account: Account,
  pages: PullReply[],
  choice: MergeChoice,
  now: number,
): Partial<Saved> {
  const toSend = plansToSend(saved.plans, cloudPlans(pages), choice, now);
  const own = { profile: saved.profile, plans: Object.fromEntries(toSend.map((plan) => [plan.id, plan])) };
  const { cursor, ...records } = applyPull({ ...own, pending: markEverything(own), cursor: 0 }, pages);
  return {
    ...records,
    activePlanId: planToShow(saved, records.plans),
    account: { ...account, phase: 'active', cursor },
  };
}
