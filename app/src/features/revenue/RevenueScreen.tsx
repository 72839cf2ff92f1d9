import {
  answersOf,
  CASES,
  estimateRevenue,
  formatNumber,
  formatRupees,
  formatWholeRupees,
  setAnswers,
  type Revenue,
} from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { AfterFirstPaint } from '../../components/AfterFirstPaint';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { CaseBars } from '../../components/results/CaseBars';
import { FindingsList } from '../../components/results/FindingsList';
import { ResultCard } from '../../components/results/ResultCard';
import { Working } from '../../components/results/Working';
import { NextToolButton } from '../../components/screen/NextToolButton';
import { ToolScreen } from '../../components/screen/ToolScreen';
import { useTexts } from '../../i18n/texts';
import { useAnswers, useRuntime } from '../../store/hooks';
import { activePlan } from '../../store/state';
import { revenueFindings, revenueRange, type Row } from '../../wording/calculators';
import { CaseFields } from './CaseFields';

function sums(t: TFunction, revenue: Revenue): Row[] {
  return CASES.map((which) => {
    const { orderValue, ordersPerMonth, annual } = revenue[which];
    return [
      `${t(`revenue.${which}`)}: ${t('revenue.formula')}`,
      `${formatRupees(orderValue)} × ${formatNumber(ordersPerMonth)} × 12 = ${formatWholeRupees(annual)}`,
    ];
  });
}

function RevenueResult(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const input = useAnswers('revenue');
  const { result, gaps } = estimateRevenue(input);
  return (
    <ResultCard
      title={t('revenue.resultTitle')}
      headline={result && revenueRange(t, result)}
      gaps={gaps}
      caption={input.isDefault ? t('common.example') : undefined}
    >
      {result && (
        <>
          <CaseBars cautious={result.cautious.annual} optimistic={result.optimistic.annual} />
          <FindingsList {...revenueFindings(texts, result)} />
          <Working sums={() => sums(t, result)} />
        </>
      )}
    </ResultCard>
  );
}

export function RevenueScreen(): ReactNode {
  const { t } = useTexts();
  const { store, editPlan } = useRuntime();
  // Kept for the whole visit: editing one field must not unmark the others, nor move the page under the keyboard.
  const [examples, setExamples] = useState(() => {
    const input = answersOf(activePlan(store.getState())).revenue;
    return input.isDefault ? input : null;
  });

  function accept(): void {
    editPlan(setAnswers('revenue', { isDefault: false }));
    setExamples(null);
  }

  const inputs = (
    <>
      {examples && (
        <Notice text={t('revenue.examples')}>
          <Button look="link" icon="checkmark" label={t('revenue.accept')} onPress={accept} />
        </Notice>
      )}
      {CASES.map((which) => (
        <CaseFields key={which} which={which} examples={examples} />
      ))}
    </>
  );
  return (
    <ToolScreen tool="Revenue" inputs={inputs}>
      <AfterFirstPaint>
        <RevenueResult />
        <NextToolButton after="Revenue" />
      </AfterFirstPaint>
    </ToolScreen>
  );
}
