import {
  blankPlan,
  revise,
  setAnswers,
  untouched,
  withRecords,
  type Language,
  type Plan,
  type PlanEdit,
  type SyncRecord,
} from '@bidtayaar/core';
import type { Services } from '../services/types';
import { activePlan, ownerOf, withMarks, type State, type Store } from './state';

/** The ways in which the owner changes their data. */
export interface Edits {
  /** Edits the plan with that id, or the one showing. */
  editPlan(edit: PlanEdit, planId?: string): void;
  createPlan(name: string | null): void;
  deletePlan(planId: string): void;
  choosePlan(planId: string): void;
  setLanguage(language: Language): void;
}

export function createEdits(store: Store, { newId, now }: Pick<Services, 'newId' | 'now'>): Edits {
  function commit(records: SyncRecord[], change: Partial<State>): void {
    const state = store.getState();
    const pending = ownerOf(state) ? withMarks(state.pending, records) : state.pending;
    store.setState({ ...change, pending, editCount: state.editCount + 1 });
  }

  function apply(target: Plan, edit: PlanEdit): void {
    const { plans, draftPlan } = store.getState();
    const isNew = target === draftPlan;
    const creation = isNew ? setAnswers('plan', { createdAt: now() })(target, now()) : [];
    const plan = withRecords(target, creation);
    const records = edit(plan, now());
    commit([...creation, ...records], {
      plans: { ...plans, [plan.id]: withRecords(plan, records) },
      ...(isNew && { activePlanId: plan.id, draftPlan: blankPlan(newId()) }),
    });
  }

  function editPlan(edit: PlanEdit, planId?: string): void {
    const state = store.getState();
    const plan = planId ? state.plans[planId] : activePlan(state);
    if (plan && !plan.plan.deleted) apply(plan, edit);
  }

  return {
    editPlan,
    createPlan: (name) => apply(store.getState().draftPlan, setAnswers('plan', { name })),
    deletePlan: (planId) => editPlan((plan, time) => [revise(plan.plan, null, time)], planId),
    choosePlan: (activePlanId) => store.setState({ activePlanId }),
    setLanguage(language): void {
      const previous = store.getState().profile ?? untouched('profile', 'profile', { language });
      const profile = revise(previous, { language }, now());
      commit([profile], { profile });
    },
  };
}
