import { weighEffort } from '../calculators/effort';
import { assessEligibility } from '../eligibility/assess';
import type { DocumentKey } from '../eligibility/documents';
import { checklistOf, type ChecklistItem } from './checklist';
import { answersOf, type Plan } from './plan';

export type NextStep =
  | { kind: 'eligibility' | 'revenue' | 'pricing' | 'effort' | 'rethink' | 'report' }
  | { kind: 'document'; document: DocumentKey }
  | { kind: 'item'; item: ChecklistItem };

/** The sums take minutes and documents take days, so the owner first learns whether it is worth it. */
export function nextStep(plan: Plan): NextStep {
  const answers = answersOf(plan);
  const { category, toGet, needs } = assessEligibility(answers.plan);
  if (category === 'none') return { kind: 'eligibility' };

  const { verdict, gaps, revenueIsExample } = weighEffort(answers);
  if (revenueIsExample || gaps.revenue.length > 0) return { kind: 'revenue' };
  if (gaps.pricing.length > 0) return { kind: 'pricing' };
  if (verdict === 'incomplete') return { kind: 'effort' };
  if (verdict === 'notWorthIt') return { kind: 'rethink' };

  // Deleting a document's step says that the owner means to do without it, which some may.
  const { remaining } = checklistOf(plan);
  const document = toGet.find(
    (key) =>
      needs[key] === 'toRegister' ||
      needs[key] === 'compulsory' ||
      remaining.some((each) => each.key === key),
  );
  if (document) return { kind: 'document', document };
  const item = remaining.find((each) => each.exemption === null);
  return item ? { kind: 'item', item } : { kind: 'report' };
}
