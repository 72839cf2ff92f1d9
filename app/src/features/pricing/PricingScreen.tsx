import { formatNumber, formatPercent, formatRupees, workOutPricing, type Pricing } from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { AfterFirstPaint } from '../../components/AfterFirstPaint';
import { Card } from '../../components/Card';
import { FigureField } from '../../components/fields/FigureField';
import { FindingsList } from '../../components/results/FindingsList';
import { ResultCard } from '../../components/results/ResultCard';
import { Working } from '../../components/results/Working';
import { NextToolButton } from '../../components/screen/NextToolButton';
import { ToolScreen } from '../../components/screen/ToolScreen';
import { useTexts } from '../../i18n/texts';
import { useAnswers } from '../../store/hooks';
import { pricingFindings, type Row } from '../../wording/calculators';

function sums(t: TFunction, pricing: Pricing): Row[] {
  const { gst, quote } = pricing;
  const [fixed, variable, cost, target] = [
    pricing.fixedCostMonthly,
    pricing.variableCostUnit,
    pricing.cost,
    pricing.targetPrice,
  ].map(formatRupees);
  const rate = formatPercent(gst?.ratePct ?? 0);
  const rows: Row[] = [
    [t('pricing.cost'), `${fixed} ÷ ${formatNumber(pricing.unitsMonthly)} + ${variable} = ${cost}`],
    [t('pricing.targetPrice'), `${cost} ÷ (1 - ${formatPercent(pricing.targetMarginPct)}) = ${target}`],
  ];
  if (gst)
    rows.push([
      t('pricing.targetWithGst', { rate }),
      `${target} × (1 + ${rate}) = ${formatRupees(gst.targetPrice)}`,
    ]);
  if (!quote) return rows;

  const price = formatRupees(quote.price);
  if (gst)
    rows.push([t('pricing.quoteWithoutGst'), `${formatRupees(quote.quoted)} ÷ (1 + ${rate}) = ${price}`]);
  rows.push([
    t('pricing.marginAtQuote'),
    `(${price} - ${cost}) ÷ ${price} = ${formatPercent(quote.marginPct)}`,
  ]);
  if (quote.breakEvenUnits) {
    rows.push([
      t('pricing.breakEven'),
      `${fixed} ÷ (${price} - ${variable}) = ${formatNumber(quote.breakEvenUnits)}`,
    ]);
  }
  return rows;
}

function PricingResult(): ReactNode {
  const { t } = useTexts();
  const { result, gaps } = workOutPricing(useAnswers('pricing'));
  return (
    <ResultCard
      title={t('pricing.targetPrice')}
      headline={result && formatRupees(result.targetPrice)}
      caption={t('pricing.beforeGst')}
      gaps={gaps}
    >
      {result && (
        <>
          <FindingsList {...pricingFindings(t, result)} />
          <Working sums={() => sums(t, result)} />
        </>
      )}
    </ResultCard>
  );
}

export function PricingScreen(): ReactNode {
  const { t } = useTexts();
  const inputs = (
    <>
      <Card title={t('pricing.costsTitle')}>
        <FigureField name="fixedCostMonthly" />
        <FigureField name="unitsMonthly" />
        <FigureField name="variableCostUnit" />
      </Card>
      <Card title={t('pricing.priceTitle')}>
        <FigureField name="targetMarginPct" />
        <FigureField name="competitorQuote" isOptional />
        <FigureField name="gstRatePct" isOptional />
      </Card>
    </>
  );

  return (
    <ToolScreen tool="Pricing" inputs={inputs}>
      <AfterFirstPaint>
        <PricingResult />
        <NextToolButton after="Pricing" />
      </AfterFirstPaint>
    </ToolScreen>
  );
}
