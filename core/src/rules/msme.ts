import { CRORE } from './rupees';

export interface LimitRow {
  category: 'micro' | 'small' | 'medium';
  maxInvestment: number;
  maxTurnover: number;
}

/** Rows run from the lowest category up. A figure exactly on a limit is inside it. */
export const MSME_LIMITS = {
  version: 'S.O. 1364(E)',
  effectiveFrom: '2025-04-01',
  rows: [
    { category: 'micro', maxInvestment: 2.5 * CRORE, maxTurnover: 10 * CRORE },
    { category: 'small', maxInvestment: 25 * CRORE, maxTurnover: 100 * CRORE },
    { category: 'medium', maxInvestment: 125 * CRORE, maxTurnover: 500 * CRORE },
  ],
} as const;

export const MICRO_SMALL_BENEFITS = {
  source: 'Public procurement order of 2012 for micro and small enterprises, and the MSME rules',
  purchaseTargetPct: 25,
  scStTargetPct: 4,
  womenTargetPct: 3,
  reservedItems: 358,
  priceBandPct: 15,
  msePaymentDays: 15,
  agreedPaymentDays: 45,
  graceYears: 3,
} as const;
