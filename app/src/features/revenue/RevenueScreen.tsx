import {
  CASES,
  estimateRevenue,
  formatNumber,
  formatRupees,
  formatWholeRupees,
  type Revenue,
} from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { CaseBars } from '../../components/results/CaseBars';
import { FindingsList } from '../../components/results/FindingsList';
import { ResultCard } from '../../components/results/ResultCard';
import { Working } from '../../components/results/Working';
import { NextToolButton } from '../../components/screen/NextToolButton';
import { ToolScreen } from '../../components/screen/ToolScreen';
import { useTexts } from '../../i18n/texts';
import { useAnswers } from '../../store/hooks';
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

export function RevenueScreen(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const [input, change] = useAnswers('revenue');
  const { result, gaps } = estimateRevenue(input);
  const range = result && revenueRange(t, result);

  const inputs = (
    <>
      {input.isDefault && (
        <Notice text={t('revenue.examples')}>
          <Button
            look="link"
            icon="checkmark"
            label={t('revenue.accept')}
            onPress={() => change({ isDefault: false })}
          />
        </Notice>
      )}
      {CASES.map((which) => (
        <CaseFields
          key={which}
          which={which}
          orderValue={input[`${which}OrderValue`]}
          orders={input[`${which}OrdersPerMonth`]}
          isExample={input.isDefault}
          onChange={change}
        />
      ))}
    </>
  );

  return (
    <ToolScreen tool="Revenue" inputs={inputs} summary={range}>
      <ResultCard
        title={t('revenue.resultTitle')}
        headline={range}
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
      <NextToolButton after="Revenue" />
    </ToolScreen>
  );
}
