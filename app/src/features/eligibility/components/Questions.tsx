import { BUSINESS_KINDS, OFFERINGS, setAnswers } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/fields/Choices';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { useAdvice } from '../useAdvice';

/** Both are optional, so a second tap takes an answer back. */
export function Questions(): ReactNode {
  const { t } = useTexts();
  const { editPlan } = useRuntime();
  const chosen = useAdvice(({ offering, businessKind }) => ({ offering, businessKind }));
  return (
    <Card title={t('eligibility.aboutTitle')} hint={t('eligibility.aboutHint')}>
      <Choices
        question={t('eligibility.offeringQuestion')}
        options={OFFERINGS}
        labelOf={(option) => t(`eligibility.offering.${option}`)}
        chosen={chosen.offering}
        onChoose={(option) =>
          editPlan(setAnswers('plan', { offering: option === chosen.offering ? null : option }))
        }
      />
      <Choices
        question={t('eligibility.kindQuestion')}
        options={BUSINESS_KINDS}
        labelOf={(option) => t(`eligibility.kind.${option}`)}
        chosen={chosen.businessKind}
        onChoose={(option) =>
          editPlan(setAnswers('plan', { businessKind: option === chosen.businessKind ? null : option }))
        }
      />
    </Card>
  );
}
