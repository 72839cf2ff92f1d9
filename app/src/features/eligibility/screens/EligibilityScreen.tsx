import { assessEligibility } from '@bidtayaar/core';
import { useDeferredValue, type ReactNode } from 'react';
import { Hint } from '../../../components/AppText';
import { NextToolButton } from '../../../components/screen/NextToolButton';
import { ToolScreen } from '../../../components/screen/ToolScreen';
import { useTexts } from '../../../i18n/texts';
import { useAnswers } from '../../../store/hooks';
import { categoryName } from '../../../wording/eligibility';
import { Benefits } from '../components/Benefits';
import { CategoryResult } from '../components/CategoryResult';
import { Documents } from '../components/Documents';
import { Extras } from '../components/Extras';
import { LimitsTable } from '../components/LimitsTable';
import { Questions } from '../components/Questions';
import { SizeFields } from '../components/SizeFields';

/** All that follows the result. It starts below the fold, so the fields are drawn without waiting for it. */
function Advice(): ReactNode {
  const { t, legal } = useTexts();
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <Questions />
      <Documents />
      <Extras />
      <Benefits />
      <LimitsTable />
      <Hint>{t('app.rulesChecked', legal)}</Hint>
      <NextToolButton after="Eligibility" />
    </>
  );
}

export function EligibilityScreen(): ReactNode {
  const texts = useTexts();
  const [answers, change] = useAnswers('plan');
  const eligibility = assessEligibility(answers);
  return (
    <ToolScreen
      tool="Eligibility"
      summary={categoryName(texts, eligibility.category)}
      inputs={
        <SizeFields answers={answers} onChange={change} exportsTooLarge={eligibility.exportsExceedTurnover} />
      }
    >
      <CategoryResult eligibility={eligibility} />
      <Advice />
    </ToolScreen>
  );
}
