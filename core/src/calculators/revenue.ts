import type { Fraction } from 'fraction.js';
import { fromFigures, type Outcome } from '../amounts/figures';
import { exact } from '../amounts/format';
import type { RevenueInput } from '../plans/records';
import { BUYING_RULES, PORTAL_CHARGES } from '../rules/marketplace';

export const CASES = ['cautious', 'optimistic'] as const;
export type Case = (typeof CASES)[number];

interface RevenueCase {
  orderValue: number;
  ordersPerMonth: number;
  annual: Fraction;
}

export interface Revenue extends Record<Case, RevenueCase> {
  cautiousExceedsOptimistic: boolean;
  portalChargesApply: boolean;
}

export function buyingMethod(orderValue: number): 'direct' | 'lowestPrice' | 'bid' {
  if (orderValue <= BUYING_RULES.directUpTo) return 'direct';
  return orderValue <= BUYING_RULES.lowestPriceUpTo ? 'lowestPrice' : 'bid';
}

function revenueCase(orderValue: number, ordersPerMonth: number): RevenueCase {
  return { orderValue, ordersPerMonth, annual: exact(ordersPerMonth).mul(orderValue).mul(12) };
}

const FIELDS = {
  required: [
    'cautiousOrderValue',
    'cautiousOrdersPerMonth',
    'optimisticOrderValue',
    'optimisticOrdersPerMonth',
  ],
  optional: [],
} as const;

export function estimateRevenue(input: RevenueInput): Outcome<Revenue> {
  return fromFigures(input, FIELDS, (values) => {
    const cautious = revenueCase(values.cautiousOrderValue, values.cautiousOrdersPerMonth);
    const optimistic = revenueCase(values.optimisticOrderValue, values.optimisticOrdersPerMonth);
    return {
      cautious,
      optimistic,
      cautiousExceedsOptimistic: cautious.annual.gt(optimistic.annual),
      portalChargesApply: [cautious, optimistic].some(({ annual }) =>
        annual.gte(PORTAL_CHARGES.yearlyOrdersFrom),
      ),
    };
  });
}

/** The revenue that other tools may build on: examples don't count until edited or accepted. */
export function ownRevenue(input: RevenueInput): Revenue | null {
  return input.isDefault ? null : estimateRevenue(input).result;
}
