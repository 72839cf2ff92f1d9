import { assessEligibility } from '../eligibility/assess';
import { isDocument } from '../eligibility/documents';
import { answersOf, type Plan } from './plan';
import type { ItemData } from './records';

export const MAX_ITEMS = 100;

export interface ChecklistItem extends ItemData {
  id: string;
  /** Set for a document that this firm may skip. One that is not applicable is left out of every count. */
  exemption: 'optional' | 'notApplicable' | null;
}

export interface Checklist {
  items: ChecklistItem[];
  remaining: ChecklistItem[];
  total: number;
  percentDone: number;
}

export function checklistOf(plan: Plan): Checklist {
  const answers = answersOf(plan).plan;
  const { needs } = assessEligibility(answers);

  const items = Object.values(plan.items)
    .flatMap(({ id, data }): ChecklistItem[] => {
      if (!data) return [];
      if (!isDocument(data.key)) return [{ ...data, id, exemption: null }];
      const need = needs[data.key];
      const exemption = need === 'optional' || need === 'notApplicable' ? need : null;
      return [{ ...data, id, done: answers.docsHeld[data.key], exemption }];
    })
    // Two phones can give different items the same order; the id settles it alike on both.
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

  const counted = items.filter((item) => item.exemption !== 'notApplicable');
  const remaining = counted.filter((item) => !item.done);
  const total = counted.length;
  const percentDone = total === 0 ? 0 : Math.round(((total - remaining.length) / total) * 100);
  return { items, remaining, total, percentDone };
}

/** Whether the item can be put in the list: it is there already, or the list is not full. */
export function hasRoomFor(plan: Plan, id: string): boolean {
  const live = Object.values(plan.items).filter((item) => !item.deleted);
  return live.length < MAX_ITEMS || live.some((item) => item.id === id);
}
