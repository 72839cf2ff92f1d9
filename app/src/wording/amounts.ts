import {
  FIGURE_RULES,
  figureText,
  formatNumber,
  formatRupees,
  formatWholeRupees,
  shortAmount,
  type Figure,
  type FigureName,
  type Quantity,
  type ShortAmount,
} from '@bidtayaar/core';
import type { TFunction } from 'i18next';

type Style = 'short' | 'long';

function inWords(t: TFunction, { count, unit }: ShortAmount, style: Style): string {
  return t(`amount.${style}.${unit}`, { count, number: formatNumber(count) });
}

/** "₹9.6 L", for a headline that has the full figure near it. */
export function roughRupees(t: TFunction, paise: Quantity): string {
  const short = shortAmount(paise);
  return short ? `₹${inWords(t, short, 'short')}` : formatWholeRupees(paise);
}

/** "₹2.5 cr" only when that is the whole truth, and otherwise every digit. */
export function exactRupees(t: TFunction, paise: Quantity, style: Style = 'short'): string {
  const short = shortAmount(paise);
  return short?.isExact ? `₹${inWords(t, short, style)}` : formatRupees(paise);
}

/** What a field understood: "₹2,50,00,000 · 2.5 crore". */
export function readBack(t: TFunction, paise: number): string {
  const short = shortAmount(paise);
  if (!short) return formatRupees(paise);
  const amount = inWords(t, short, 'long');
  return `${formatRupees(paise)} · ${short.isExact ? amount : t('amount.over', { amount })}`;
}

/** The text that a field opens with: "130 crore" where that is exact, so that nobody has to count zeros. */
export function fieldText(t: TFunction, name: FigureName, figure: Figure): string {
  const short =
    FIGURE_RULES[name].kind === 'money' && typeof figure === 'number' ? shortAmount(figure) : null;
  return short?.isExact ? inWords(t, short, 'long').replace(',', '') : figureText(name, figure);
}
