import type { ReactNode } from 'react';
import { AppText, Hint } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Disclosure } from '../../../components/Disclosure';
import { Points } from '../../../components/Points';
import { useTexts } from '../../../i18n/texts';
import { useAdvice } from '../useAdvice';

const BENEFITS = ['noDeposit', 'priceMatch', 'target', 'reserved', 'relaxed', 'payment'] as const;

export function Benefits(): ReactNode {
  const { t, legal } = useTexts();
  const { access, category } = useAdvice((advice) => ({
    access: advice.benefits,
    category: advice.category,
  }));
  const mayHaveMovedUp = category !== 'none' && category !== 'micro';
  return (
    <Card title={t('benefits.title')}>
      <AppText>{t(`benefits.access.${access}`)}</AppText>
      {mayHaveMovedUp && <Hint>{t('benefits.grace', legal)}</Hint>}
      {(access === 'yes' || access === 'ifOwnWork') && (
        <Disclosure title={t('benefits.show')}>
          <Points points={BENEFITS.map((benefit) => t(`benefits.${benefit}`, legal))} />
        </Disclosure>
      )}
    </Card>
  );
}
