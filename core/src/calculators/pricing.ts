import type { Fraction } from 'fraction.js';
import { fromFigures, type Outcome } from '../amounts/figures';
import { exact } from '../amounts/format';
import type { PricingInput } from '../plans/records';

interface QuoteCheck {
  quoted: number;
  /** What the seller keeps of the quote, once any GST is out of it. */
  price: Fraction;
  marginPct: Fraction;
  isLoss: boolean;
  /** Null when no number of units covers the fixed cost. */
  breakEvenUnits: Fraction | null;
}

export interface Pricing {
  fixedCostMonthly: number;
  unitsMonthly: number;
  variableCostUnit: number;
  targetMarginPct: number;
  cost: Fraction;
  targetPrice: Fraction;
  gst: { ratePct: number; targetPrice: Fraction } | null;
  quote: QuoteCheck | null;
}

function breakEvenUnits(fixedCost: number, leftPerUnit: Fraction): Fraction | null {
  if (leftPerUnit.gt(0)) return exact(fixedCost).div(leftPerUnit).ceil();
  return fixedCost === 0 && leftPerUnit.equals(0) ? exact(0) : null;
}

const FIELDS = {
  required: ['fixedCostMonthly', 'unitsMonthly', 'variableCostUnit', 'targetMarginPct'],
  optional: ['competitorQuote', 'gstRatePct'],
} as const;

export function workOutPricing(input: PricingInput): Outcome<Pricing> {
  return fromFigures(input, FIELDS, ({ competitorQuote, gstRatePct, ...costs }) => {
    const cost = exact(costs.fixedCostMonthly).div(costs.unitsMonthly).add(costs.variableCostUnit);
    const targetPrice = cost.div(exact(1).sub(exact(costs.targetMarginPct).div(100)));
    const factor = exact(gstRatePct ?? 0)
      .div(100)
      .add(1);

    function checkQuote(quoted: number): QuoteCheck {
      const price = exact(quoted).div(factor);
      return {
        quoted,
        price,
        marginPct: price.sub(cost).div(price).mul(100),
        isLoss: price.lt(cost),
        breakEvenUnits: breakEvenUnits(costs.fixedCostMonthly, price.sub(costs.variableCostUnit)),
      };
    }

    return {
      ...costs,
      cost,
      targetPrice,
      gst: gstRatePct === null ? null : { ratePct: gstRatePct, targetPrice: targetPrice.mul(factor) },
      quote: competitorQuote === null ? null : checkQuote(competitorQuote),
    };
  });
}
