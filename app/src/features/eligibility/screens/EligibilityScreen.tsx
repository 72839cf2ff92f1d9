import type { ReactNode } from 'react';
import { AfterFirstPaint } from '../../../components/AfterFirstPaint';
import { Hint } from '../../../components/AppText';
import { NextToolButton } from '../../../components/screen/NextToolButton';
import { ToolScreen } from '../../../components/screen/ToolScreen';
import { useTexts } from '../../../i18n/texts';
import { Benefits } from '../components/Benefits';
import { CategoryResult } from '../components/CategoryResult';
import { Documents } from '../components/Documents';
import { Extras } from '../components/Extras';
import { LimitsTable } from '../components/LimitsTable';
import { Questions } from '../components/Questions';
import { SizeFields } from '../components/SizeFields';

function RulesDate(): ReactNode {
  const { t, legal } = useTexts();
  return <Hint>{t('app.rulesChecked', legal)}</Hint>;
}

export function EligibilityScreen(): ReactNode {
  return (
    <ToolScreen tool="Eligibility" inputs={<SizeFields />}>
      <CategoryResult />
      <AfterFirstPaint>
        <Questions />
        <Documents />
        <Extras />
        <Benefits />
        <LimitsTable />
        <RulesDate />
        <NextToolButton after="Eligibility" />
      </AfterFirstPaint>
    </ToolScreen>
  );
}
