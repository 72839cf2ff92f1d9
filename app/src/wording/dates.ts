import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** An ISO date or milliseconds since 1970. */
type Moment = string | number;
type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

// Month names come from our own texts, since date-fns has no Marathi.
function partsOf(t: TFunction, moment: Moment): { day: number; month: string; year: number } {
  const date = typeof moment === 'string' ? parseISO(moment) : new Date(moment);
  const month = t(`dates.months.${(date.getMonth() + 1) as MonthNumber}`);
  return { day: date.getDate(), month, year: date.getFullYear() };
}

export function formatDay(t: TFunction, moment: Moment): string {
  return t('dates.day', partsOf(t, moment));
}

export function formatMonth(t: TFunction, moment: Moment): string {
  const { month, year } = partsOf(t, moment);
  return `${month} ${year}`;
}

export function formatDayAndTime(t: TFunction, moment: number): string {
  return `${formatDay(t, moment)}, ${lightFormat(moment, 'HH:mm')}`;
}
