import * as fc from 'fast-check';
import {
  buyingMethod,
  estimateRevenue,
  FIGURE_RULES,
  formatNumber,
  formatPercent,
  formatRupees,
  formatWholeRupees,
  weighEffort,
  workOutPricing,
} from '../src';
import { lakh, rupees, seeded } from './support';

const REVENUE = {
  cautiousOrderValue: rupees(40000),
  cautiousOrdersPerMonth: 2,
  optimisticOrderValue: rupees(80000),
  optimisticOrdersPerMonth: 5,
  isDefault: false,
};
const PRICING = {
  fixedCostMonthly: rupees(50000),
  unitsMonthly: 500,
  variableCostUnit: rupees(200),
  targetMarginPct: 20,
  competitorQuote: null,
  gstRatePct: null,
};
const EFFORT = { hoursMonthly: 30, hourlyValue: rupees(500) };
const price = (change) => workOutPricing({ ...PRICING, ...change }).result;
const weigh = (change = {}) =>
  weighEffort({
    revenue: { ...REVENUE, ...change },
    pricing: { ...PRICING, ...change },
    effort: { ...EFFORT, ...change },
  });

test('revenue', () => {
  const { result } = estimateRevenue(REVENUE);
  expect([result.cautious.annual, result.optimistic.annual].map(formatRupees)).toEqual([
    '₹9,60,000',
    '₹48,00,000',
  ]);
  expect(result).toMatchObject({ cautiousExceedsOptimistic: false, portalChargesApply: true });

  const rare = estimateRevenue({ ...REVENUE, optimisticOrdersPerMonth: 0.25 }).result;
  expect(formatRupees(rare.optimistic.annual)).toBe('₹2,40,000');
  expect(rare).toMatchObject({ cautiousExceedsOptimistic: true, portalChargesApply: false });
});

test('how an order is bought', () => {
  expect([rupees(50000), rupees(50001), lakh(10), lakh(10) + 1].map(buyingMethod)).toEqual([
    'direct',
    'lowestPrice',
    'lowestPrice',
    'bid',
  ]);
});

test('pricing without and with GST in the quote', () => {
  const plain = price({ competitorQuote: rupees(350) });
  expect([plain.cost, plain.targetPrice].map(formatRupees)).toEqual(['₹300', '₹375']);
  expect([
    formatPercent(plain.quote.marginPct),
    formatNumber(plain.quote.breakEvenUnits),
    plain.quote.isLoss,
  ]).toEqual(['14.3%', '334', false]);

  const taxed = price({ competitorQuote: rupees(350), gstRatePct: 18 });
  expect([
    formatPercent(taxed.quote.marginPct),
    formatNumber(taxed.quote.breakEvenUnits),
    taxed.quote.isLoss,
  ]).toEqual(['-1.1%', '518', true]);
  expect(formatRupees(taxed.gst.targetPrice)).toBe('₹442.50');
});

test('a quote at or below variable cost never breaks even', () => {
  expect(price({ competitorQuote: rupees(200) }).quote.breakEvenUnits).toBeNull();
});

test.each([
  [{}, '₹12,000', 'worthExploring', 'target'],
  [{ competitorQuote: rupees(500) }, '₹12,000', 'worthExploring', 'target'],
  [{ competitorQuote: rupees(350) }, '-₹42,857', 'marginal', 'quote'],
  [{ competitorQuote: rupees(350), gstRatePct: 18 }, '-₹1,90,971', 'notWorthIt', 'quote'],
])('effort with %j', (change, net, expected, source) => {
  const { verdict, result } = weigh(change);
  expect([formatWholeRupees(result.net.cautious), verdict, result.marginSource]).toEqual([
    net,
    expected,
    source,
  ]);
});

test.each([
  { cautiousOrderValue: rupees(10000), targetMarginPct: 27, hourlyValue: rupees(270) },
  // One seventh has no exact decimal form.
  { cautiousOrderValue: rupees(7000), competitorQuote: rupees(350), hourlyValue: rupees(100) },
])('a net of exactly zero is not positive %#', (change) => {
  const { verdict, result } = weigh({ cautiousOrdersPerMonth: 1, hoursMonthly: 10, ...change });
  expect([result.net.cautious.equals(0), verdict]).toEqual([true, 'marginal']);
});

test('break-even orders, and the units to sell elsewhere', () => {
  const { breakEvenOrders, volumeGap } = weigh().result;
  expect([breakEvenOrders, volumeGap.ordered, volumeGap.elsewhere].map(Number)).toEqual([1.88, 213, 287]);
  expect(weigh({ cautiousOrdersPerMonth: 5 }).result.volumeGap).toBeNull();
});

test.each([
  { isDefault: true },
  { competitorQuote: { unreadable: '35o' } },
  { gstRatePct: { unreadable: '1 8' } },
  { hoursMonthly: null },
])('%j is incomplete', (change) =>
  expect(weigh(change)).toMatchObject({ verdict: 'incomplete', result: null }),
);

test('no accepted input prints NaN, Infinity, an exponent or minus zero', () => {
  const accepted = ({ min, max, places }) =>
    fc.oneof(
      fc.constantFrom(min, max),
      ...[max, Math.min(max, 50)].map((top) =>
        fc.integer({ min: min * 10 ** places, max: top * 10 ** places }).map((count) => count / 10 ** places),
      ),
    );
  const numbersIn = (value) =>
    typeof value === 'number' || typeof value?.n === 'bigint'
      ? [value]
      : value && typeof value === 'object'
        ? Object.values(value).flatMap(numbersIn)
        : [];

  const figures = fc.record(
    Object.fromEntries(Object.entries(FIGURE_RULES).map(([name, rule]) => [name, accepted(rule)])),
  );
  fc.assert(
    fc.property(figures, (change) => {
      const printed = numbersIn(weigh(change).result).flatMap((value) =>
        [formatNumber, formatPercent, formatRupees, formatWholeRupees].map((format) => format(value)),
      );
      expect(printed.length).toBeGreaterThan(80);
      expect(
        printed.filter((text) => !/^-?₹?[\d,]+(\.\d+)?%?$/.test(text) || /^-₹?[0.]+%?$/.test(text)),
      ).toEqual([]);
    }),
    seeded,
  );
});
