import type { Fraction } from 'fraction.js';
import { fromFigures, type Gap } from '../amounts/figures';
import { exact, type Quantity } from '../amounts/format';
import type { EffortInput, PricingInput, RevenueInput } from '../plans/records';
import { workOutPricing, type Pricing } from './pricing';
import { estimateRevenue, type Case, type Revenue } from './revenue';

export type Verdict = 'worthExploring' | 'marginal' | 'notWorthIt' | 'incomplete';
type Time = Record<keyof EffortInput, number>;

export interface EffortResult extends Time {
  revenue: Revenue;
  pricing: Pricing;
  marginPct: Quantity;
  marginSource: 'target' | 'quote';
  hasMargin: boolean;
  yearlyTimeCost: Fraction;
  net: Record<Case, Fraction>;
  /** Cautious-sized orders a month that pay for the owner's time. Null when none would. */
  breakEvenOrders: Fraction | null;
  /** Set when cautious orders come to fewer units than the fixed cost is spread over. */
  volumeGap: { ordered: Fraction; elsewhere: Fraction } | null;
}

export interface Effort {
  verdict: Verdict;
  result: EffortResult | null;
  revenueIsExample: boolean;
  gaps: Record<'revenue' | 'pricing' | 'effort', Gap[]>;
}

function breakEvenOrders(monthlyTimeCost: Fraction, profitPerOrder: Fraction): Fraction | null {
  if (profitPerOrder.gt(0)) return monthlyTimeCost.div(profitPerOrder).mul(100).ceil().div(100);
  return null;
}

function volumeGap(revenue: Revenue, pricing: Pricing, price: Fraction): EffortResult['volumeGap'] {
  if (price.equals(0) || pricing.fixedCostMonthly === 0) return null;
  const ordered = revenue.cautious.annual.div(12).div(price).floor();
  const elsewhere = exact(pricing.unitsMonthly).sub(ordered);
  return elsewhere.gt(0) ? { ordered, elsewhere } : null;
}

function netReturn(revenue: Revenue, pricing: Pricing, time: Time): EffortResult {
  // The owner can't count on more than the market pays, nor on more than they mean to charge.
  const lowerQuote = pricing.quote?.marginPct.lt(exact(pricing.targetMarginPct)) ? pricing.quote : null;
  const marginPct = lowerQuote?.marginPct ?? pricing.targetMarginPct;
  const share = exact(marginPct).div(100);
  const monthlyTimeCost = exact(time.hoursMonthly).mul(time.hourlyValue);
  const yearlyTimeCost = monthlyTimeCost.mul(12);
  const net = (which: Case): Fraction => revenue[which].annual.mul(share).sub(yearlyTimeCost);
  return {
    ...time,
    revenue,
    pricing,
    marginPct,
    marginSource: lowerQuote ? 'quote' : 'target',
    hasMargin: share.gt(0),
    yearlyTimeCost,
    net: { cautious: net('cautious'), optimistic: net('optimistic') },
    breakEvenOrders: breakEvenOrders(monthlyTimeCost, share.mul(revenue.cautious.orderValue)),
    volumeGap: volumeGap(revenue, pricing, lowerQuote?.price ?? pricing.targetPrice),
  };
}

function verdictOf(result: EffortResult | null): Verdict {
  if (!result) return 'incomplete';
  if (result.net.cautious.gt(0)) return 'worthExploring';
  return result.net.optimistic.gt(0) ? 'marginal' : 'notWorthIt';
}

const FIELDS = { required: ['hoursMonthly', 'hourlyValue'], optional: [] } as const;

export function weighEffort(inputs: {
  revenue: RevenueInput;
  pricing: PricingInput;
  effort: EffortInput;
}): Effort {
  const revenue = estimateRevenue(inputs.revenue);
  const pricing = workOutPricing(inputs.pricing);
  const time = fromFigures(inputs.effort, FIELDS, (values): Time => values);
  const revenueIsExample = inputs.revenue.isDefault;
  const result =
    revenue.result && pricing.result && time.result && !revenueIsExample
      ? netReturn(revenue.result, pricing.result, time.result)
      : null;
  return {
    verdict: verdictOf(result),
    result,
    revenueIsExample,
    gaps: { revenue: revenue.gaps, pricing: pricing.gaps, effort: time.gaps },
  };
}
