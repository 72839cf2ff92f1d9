import { findGaps, numberOf, type Gap } from '../amounts/figures';
import type { PlanData } from '../plans/records';
import { benefitAccess, type BenefitAccess } from './business';
import { classify, type Category, type Classification } from './classify';
import { documentNeeds, DOCUMENTS, type DocumentKey, type DocumentNeed } from './documents';

type Readiness = 'basicsMissing' | 'canStart' | 'readyToExplore';

export interface Eligibility extends Classification {
  gaps: Gap[];
  exportsExceedTurnover: boolean;
  benefits: BenefitAccess;
  needs: Record<DocumentKey, DocumentNeed>;
  /** Documents not held that apply to this firm, optional ones included. */
  missing: DocumentKey[];
  /** The missing documents that are not optional. The first is the one to get next. */
  toGet: DocumentKey[];
  readiness: Readiness;
}

function readinessOf(category: Category, toGet: DocumentKey[]): Readiness {
  if (toGet.includes('pan') || toGet.includes('bank')) return 'basicsMissing';
  return category !== 'none' && toGet.length === 0 ? 'readyToExplore' : 'canStart';
}

export function assessEligibility(plan: PlanData): Eligibility {
  const turnover = numberOf(plan.turnover);
  const exported = numberOf(plan.exports);
  const exportsExceedTurnover = turnover !== null && exported !== null && exported > turnover;

  const gaps = findGaps<'investment' | 'turnover' | 'exports'>(plan, {
    required: ['investment', 'turnover'],
    optional: ['exports'],
  });
  if (exportsExceedTurnover) gaps.push({ name: 'exports', cause: 'invalid' });

  const classification = gaps.some((gap) => gap.cause === 'invalid')
    ? classify({ investment: null, turnover: null })
    : classify({ investment: numberOf(plan.investment), turnover, exports: exported });

  const benefits = benefitAccess(classification.category, plan.offering);
  const needs = documentNeeds(turnover, plan.offering, benefits);
  const missing = DOCUMENTS.filter((key) => !plan.docsHeld[key] && needs[key] !== 'notApplicable');
  const toGet = missing.filter((key) => needs[key] !== 'optional');
  const readiness = readinessOf(classification.category, toGet);
  return { ...classification, gaps, exportsExceedTurnover, benefits, needs, missing, toGet, readiness };
}
