import { LAKH, THOUSAND } from './rupees';

export const BUYING_RULES = {
  source: 'General Financial Rules, Rule 149',
  effectiveFrom: '2024-07',
  directUpTo: 50 * THOUSAND,
  lowestPriceUpTo: 10 * LAKH,
  makersCompared: 3,
} as const;

export const PORTAL_CHARGES = {
  source: 'GeM charges, as reported by deccanherald.com',
  effectiveFrom: '2024-08',
  yearlyOrdersFrom: 20 * LAKH,
  yearlyFee: 10 * THOUSAND,
  orderAbove: 10 * LAKH,
  orderFeePct: 0.3,
  orderFeeCap: 3 * LAKH,
} as const;

export const PORTAL_TERMS = {
  source: 'Third-party notes on GeM terms v1.29',
  effectiveFrom: '2026-03',
  belowMrpPct: 10,
  listingDays: 2,
  portalPaymentDays: 10,
  securityMinPct: 3,
  securityMaxPct: 5,
  lateWeeklyPct: 0.5,
  lateCapPct: 5,
  longDelayCapPct: 10,
  taxReturnsAfterMonths: 24,
} as const;
