import { DOCUMENTS } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../i18n/texts';
import { readinessText } from '../../../wording/eligibility';
import { useAdvice } from '../useAdvice';
import { DocumentRow } from './DocumentRow';

const READINESS_TONES = { basicsMissing: 'caution', canStart: 'info', readyToExplore: 'good' } as const;

export function Documents(): ReactNode {
  const { t } = useTexts();
  const { readiness, docsHeld } = useAdvice((advice) => ({
    readiness: advice.readiness,
    docsHeld: advice.docsHeld,
  }));
  const needs = useAdvice((advice) => advice.needs);
  const toGet = useAdvice((advice) => advice.toGet);
  return (
    <Card title={t('documents.title')} hint={t('documents.hint')}>
      <View>
        {DOCUMENTS.map((key) => (
          <DocumentRow
            key={key}
            document={key}
            need={needs[key]}
            isHeld={docsHeld[key]}
            isNext={key === toGet[0]}
          />
        ))}
      </View>
      <Notice tone={READINESS_TONES[readiness]} text={readinessText(t, { readiness, toGet })} />
    </Card>
  );
}
