import { EXTRAS } from '../eligibility/business';
import { DOCUMENTS } from '../eligibility/documents';

export const SEEDED_STEPS = [...DOCUMENTS, 'photos', 'priceList', 'terms', 'register', 'firstBid'] as const;

/** Steps that the app words itself, in whichever language is showing. */
export const STEP_KEYS = [...SEEDED_STEPS, ...EXTRAS] as const;
export type StepKey = (typeof STEP_KEYS)[number];

/** Items start this far apart, so that one can move between two others without renumbering them. */
export const ORDER_GAP = 2 ** 30;

/** Whether a record's id is that of a keyed step, which is the same on every phone. */
export function isStepItem(id: string): boolean {
  return STEP_KEYS.some((key) => id.endsWith(`:${key}`));
}
