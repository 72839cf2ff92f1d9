import {
  formatNumber,
  formatPercent,
  formatRupees,
  formatWholeRupees,
  type EffortResult,
  type Pricing,
  type Revenue,
} from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import type { Texts } from '../i18n/texts';
import { roughRupees } from './amounts';

export type Row = [label: string, value: string];

/** A result in words. The screen and the report both show this, so they cannot disagree. */
export interface Findings {
  rows: Row[];
  warnings: string[];
  notes: string[];
}

export function revenueRange(t: TFunction, { cautious, optimistic }: Revenue): string {
  return t('revenue.range', { from: roughRupees(t, cautious.annual), to: roughRupees(t, optimistic.annual) });
}

export function revenueFindings({ t, legal }: Texts, revenue: Revenue): Findings {
  return {
    rows: [],
    warnings: revenue.cautiousExceedsOptimistic ? [t('revenue.swapped')] : [],
    notes: revenue.portalChargesApply ? [t('revenue.charges', legal)] : [],
  };
}

export function pricingFindings(t: TFunction, { cost, gst, quote }: Pricing): Findings {
  const findings: Findings = { rows: [[t('pricing.cost'), formatRupees(cost)]], warnings: [], notes: [] };
  const { rows, warnings, notes } = findings;
  const rate = formatPercent(gst?.ratePct ?? 0);
  if (gst) rows.push([t('pricing.targetWithGst', { rate }), formatRupees(gst.targetPrice)]);
  if (!quote) return findings;

  if (gst) rows.push([t('pricing.quoteWithoutGst'), formatRupees(quote.price)]);
  rows.push([t('pricing.marginAtQuote'), formatPercent(quote.marginPct)]);
  if (quote.isLoss) warnings.push(t('pricing.loss'));
  if (quote.breakEvenUnits) rows.push([t('pricing.breakEven'), formatNumber(quote.breakEvenUnits)]);
  else notes.push(t('pricing.neverBreaksEven'));
  notes.push(gstNote(t, gst));
  return findings;
}

function gstNote(t: TFunction, gst: Pricing['gst']): string {
  return gst ? t('pricing.gstTakenOut', { rate: formatPercent(gst.ratePct) }) : t('pricing.gstNotTakenOut');
}

export function effortFindings(t: TFunction, effort: EffortResult): Findings {
  const { pricing, revenue, breakEvenOrders, volumeGap } = effort;
  const rows: Row[] = [
    [t('effort.marginUsed'), formatPercent(effort.marginPct)],
    [t('effort.timeCost'), formatWholeRupees(effort.yearlyTimeCost)],
  ];
  const notes = [
    t(`effort.marginSource.${effort.marginSource}`),
    ...(pricing.quote ? [gstNote(t, pricing.gst)] : []),
  ];
  const warnings = revenue.cautiousExceedsOptimistic ? [t('revenue.swapped')] : [];

  const orderValue = formatRupees(revenue.cautious.orderValue);
  if (breakEvenOrders) rows.push([t('effort.breakEven', { orderValue }), formatNumber(breakEvenOrders)]);
  else notes.push(t('effort.neverBreaksEven'));

  if (volumeGap) {
    warnings.push(
      t('effort.volumeGap', {
        planned: formatNumber(pricing.unitsMonthly),
        ordered: formatNumber(volumeGap.ordered),
        elsewhere: formatNumber(volumeGap.elsewhere),
      }),
    );
  }
  return { rows, warnings, notes };
}
