import {
  buyingMethod,
  figureOf,
  numberOf,
  type Case,
  type Figure,
  type FigureName,
  type RevenueInput,
} from '@bidtayaar/core';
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

function ExampleField({ name, example }: { name: FigureName; example?: Figure }): ReactNode {
  const { t } = useTexts();
  const isExample = useSaved((state) => figureOf(activePlan(state), name) === example);
  return <FigureField name={name} beside={isExample && <Tag tone="caution" label={t('common.example')} />} />;
}

export function CaseFields({ which, examples }: { which: Case; examples: RevenueInput | null }): ReactNode {
  const { t } = useTexts();
  return (
    <Card title={t(`revenue.caseTitle.${which}`)}>
      {([`${which}OrderValue`, `${which}OrdersPerMonth`] as const).map((name) => (
        <ExampleField key={name} name={name} example={examples?.[name]} />
      ))}
      <HowItIsBought which={which} />
    </Card>
  );
}
