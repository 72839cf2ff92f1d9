import {
  CASES,
  formatNumber,
  formatRupees,
  formatWholeRupees,
  weighEffort,
  type EffortResult,
  type Verdict,
} from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureField } from '../../components/fields/FigureField';
import { CaseBars } from '../../components/results/CaseBars';
import { FindingsList } from '../../components/results/FindingsList';
import { ResultCard } from '../../components/results/ResultCard';
import { Working } from '../../components/results/Working';
import { NextToolButton } from '../../components/screen/NextToolButton';
import { ToolScreen } from '../../components/screen/ToolScreen';
import { useTexts } from '../../i18n/texts';
import { useAnswers } from '../../store/hooks';
import type { Tone } from '../../theme';
import { effortFindings, type Row } from '../../wording/calculators';
import { MissingInputs } from './MissingInputs';

const VERDICT_TONES: Record<Verdict, Tone> = {
  worthExploring: 'good',
  marginal: 'caution',
  notWorthIt: 'error',
  incomplete: 'neutral',
};

function sums(t: TFunction, effort: EffortResult): Row[] {
  const time = formatWholeRupees(effort.yearlyTimeCost);
  const margin = `${formatNumber(effort.marginPct)}%`;
  return [
    [
      t('effort.timeCost'),
      `${formatNumber(effort.hoursMonthly)} × 12 × ${formatRupees(effort.hourlyValue)} = ${time}`,
    ],
    ...CASES.map((which): Row => [
      `${t(`revenue.${which}`)}: ${t('effort.formula')}`,
      `${formatWholeRupees(effort.revenue[which].annual)} × ${margin} - ${time} = ${formatWholeRupees(effort.net[which])}`,
    ]),
  ];
}

function VerdictCard(): ReactNode {
  const { t } = useTexts();
  const effort = weighEffort({
    revenue: useAnswers('revenue'),
    pricing: useAnswers('pricing'),
    effort: useAnswers('effort'),
  });
  const { verdict, result } = effort;
  return (
    <ResultCard
      title={t('effort.resultTitle')}
      headline={t(`effort.verdict.${verdict}`)}
      tone={VERDICT_TONES[verdict]}
    >
      {result && verdict !== 'incomplete' ? (
        <>
          <AppText>{t(`effort.because.${result.hasMargin ? verdict : 'noMargin'}`)}</AppText>
          <AppText size="small" color="heading" bold>
            {t('effort.netTitle')}
          </AppText>
          <CaseBars {...result.net} />
          <FindingsList {...effortFindings(t, result)} />
          <Working sums={() => sums(t, result)} />
        </>
      ) : (
        <MissingInputs {...effort} />
      )}
    </ResultCard>
  );
}

export function EffortScreen(): ReactNode {
  const { t } = useTexts();
  const inputs = (
    <Card title={t('effort.timeTitle')}>
      <FigureField name="hoursMonthly" />
      <FigureField name="hourlyValue" />
    </Card>
  );

  return (
    <ToolScreen tool="Effort" inputs={inputs}>
      <VerdictCard />
      <NextToolButton after="Effort" />
    </ToolScreen>
  );
}
