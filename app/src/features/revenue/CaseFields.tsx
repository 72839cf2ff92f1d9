import { buyingMethod, figureOf, numberOf, type Case } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { FigureField } from '../../components/fields/FigureField';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { useTexts } from '../../i18n/texts';
import { useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';

function HowItIsBought({ which }: { which: Case }): ReactNode {
  const { t, legal } = useTexts();
  const method = useSaved((state) => {
    const orderValue = numberOf(figureOf(activePlan(state), `${which}OrderValue`));
    return orderValue ? buyingMethod(orderValue) : null;
  });
  return method && <Notice text={t(`revenue.bought.${method}`, legal)} />;
}

export function CaseFields({ which, isExample }: { which: Case; isExample: boolean }): ReactNode {
  const { t } = useTexts();
  const tag = isExample && <Tag tone="caution" label={t('common.example')} />;
  return (
    <Card title={t(`revenue.caseTitle.${which}`)}>
      <FigureField name={`${which}OrderValue`} beside={tag} />
      <FigureField name={`${which}OrdersPerMonth`} beside={tag} />
      <HowItIsBought which={which} />
    </Card>
  );
}
