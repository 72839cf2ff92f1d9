import { limitOf, rowsAround, type Category, type Eligibility, type Standing } from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import en from '../i18n/locales/en.json';
import type { Texts } from '../i18n/texts';
import { exactRupees } from './amounts';

/** Certificates and the portal use the English word, so it stands beside any other. */
export function categoryName({ t, language }: Texts, category: Category): string | null {
  if (category === 'none') return null;
  const name = t(`category.${category}`);
  return language === 'en' ? name : `${name} (${en.category[category]})`;
}

export function measureName(t: TFunction, { measure, isLessExports }: Standing): string {
  return isLessExports ? t('eligibility.countedTurnover') : t(`fields.${measure}.label`);
}

/** Which figure decided the category. */
export function categoryReasons(t: TFunction, { category, standings, decidedBy }: Eligibility): string[] {
  const { outgrown } = rowsAround(category);
  if (!outgrown) return [t('eligibility.bothFit', { category: t('category.micro') })];
  return standings
    .filter((standing) => decidedBy.includes(standing.measure))
    .map((standing) =>
      t('eligibility.decidedBy', {
        figure: measureName(t, standing),
        amount: exactRupees(t, standing.value),
        category: t(`category.${outgrown.category}`),
        limit: exactRupees(t, limitOf(outgrown, standing.measure)),
      }),
    );
}

/** The only place that says "ready to explore", and never without the disclaimer. */
export function readinessText(
  t: TFunction,
  { readiness, toGet }: Pick<Eligibility, 'readiness' | 'toGet'>,
): string {
  if (readiness === 'readyToExplore') return `${t('readiness.readyToExplore')} ${t('app.notApproval')}`;
  if (readiness === 'basicsMissing') return t('readiness.basicsMissing');
  if (toGet.length === 0) return t('readiness.needsFigures');
  return t('readiness.canStart', { documents: toGet.map((key) => t(`documents.${key}.name`)).join(', ') });
}
