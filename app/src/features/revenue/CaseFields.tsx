import { buyingMethod, type Case, type Figure, type RevenueInput } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { FigureField } from '../../components/fields/FigureField';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { useTexts } from '../../i18n/texts';

interface Props {
  which: Case;
  orderValue: Figure;
  orders: Figure;
  isExample: boolean;
  onChange(change: Partial<RevenueInput>): void;
}

export function CaseFields({ which, orderValue, orders, isExample, onChange }: Props): ReactNode {
  const { t, legal } = useTexts();
  const tag = isExample && <Tag tone="caution" label={t('common.example')} />;
  return (
    <Card title={t(`revenue.caseTitle.${which}`)}>
      <FigureField name={`${which}OrderValue`} figure={orderValue} onChange={onChange} beside={tag} />
      <FigureField name={`${which}OrdersPerMonth`} figure={orders} onChange={onChange} beside={tag} />
      {typeof orderValue === 'number' && orderValue > 0 && (
        <Notice text={t(`revenue.bought.${buyingMethod(orderValue)}`, legal)} />
      )}
    </Card>
  );
}
