import { answersOf, type ItemData, type NextStep, type Plan } from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import { livePlans, type Saved } from '../store/state';

/** Unnamed plans take the default name in the language showing, numbered when a merge brings several. */
export function planName(t: TFunction, plan: Plan, plans: Saved['plans']): string {
  const nameOf = (each: Plan): string | null => answersOf(each).plan.name;
  const name = nameOf(plan);
  if (name !== null) return name;
  const position = livePlans(plans)
    .filter((each) => nameOf(each) === null)
    .indexOf(plan);
  return position > 0 ? `${t('plans.defaultName')} ${position + 1}` : t('plans.defaultName');
}

export function itemTitle(t: TFunction, { key, title }: Pick<ItemData, 'key' | 'title'>): string {
  return title ?? (key ? t(`steps.${key}`) : '');
}

export function nextStepText(t: TFunction, step: NextStep): string {
  if (step.kind === 'document') return t(`documents.${step.document}.get`);
  return step.kind === 'item' ? itemTitle(t, step.item) : t(`home.step.${step.kind}`);
}
