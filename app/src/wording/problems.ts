import {
  FIGURE_RULES,
  formatNumber,
  formatPercent,
  readText,
  TEXT_LIMITS,
  type FigureName,
  type FigureProblem,
  type Gap,
  type TextField,
} from '@bidtayaar/core';
import { MAX_OPEN_REQUESTS } from '@bidtayaar/core/api';
import type { TFunction } from 'i18next';
import { ApiError } from '../api/errors';
import { exactRupees } from './amounts';

export function figureValueText(t: TFunction, name: FigureName, value: number): string {
  const { kind } = FIGURE_RULES[name];
  if (kind === 'money') return exactRupees(t, value);
  return kind === 'percent' ? formatPercent(value) : formatNumber(value);
}

export function figureProblemText(t: TFunction, name: FigureName, problem: FigureProblem): string {
  if (problem === 'zero' && name === 'competitorQuote') return t('numberProblem.zeroQuote');
  const isMoney = FIGURE_RULES[name].kind === 'money';
  if (problem === 'decimals' && isMoney) return t('numberProblem.paise');
  if (problem === 'unknownWord' && !isMoney) return t('numberProblem.notPlain');
  const max = figureValueText(t, name, FIGURE_RULES[name].max);
  return t(`numberProblem.${problem}`, { max, field: t(`fields.${name}.label`) });
}

/** Why free text would be refused. Being empty is no error until the owner has tried to go on. */
export function textError(
  t: TFunction,
  field: TextField,
  typed: string,
  wasTried: boolean,
): string | undefined {
  const reading = readText(field, typed);
  if (reading.ok || (reading.reason === 'empty' && !wasTried)) return undefined;
  return t(`textProblem.${reading.reason}`, { max: TEXT_LIMITS[field] });
}

/** Names the fields that stand between the owner and a result. */
export function gapsText(t: TFunction, gaps: Gap[]): string {
  const line = (cause: Gap['cause'], key: 'common.stillNeeded' | 'common.toCorrect'): string[] => {
    const labels = gaps.filter((gap) => gap.cause === cause).map((gap) => t(`fields.${gap.name}.label`));
    return labels.length > 0 ? [t(key, { fields: labels.join(', ') })] : [];
  };
  return [...line('blank', 'common.stillNeeded'), ...line('invalid', 'common.toCorrect')].join('\n');
}

export function failureText(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.device_failed');
  const seconds = error.retryAfterSeconds;
  return t(`errors.${error.code}`, {
    seconds,
    minutes: Math.ceil(seconds / 60),
    hours: Math.ceil(seconds / 3600),
    maxOpen: MAX_OPEN_REQUESTS,
  });
}
