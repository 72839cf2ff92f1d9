import * as v from 'valibot';
import { containsIdentifier } from '../text/identifiers';
import { tidyLine } from '../text/normalise';
import { formatNumber, formatRupees } from './format';
import {
  MAX_PAISE,
  MAX_TYPED_LENGTH,
  mayHavePointForComma,
  parseAmount,
  parseCount,
  parsePercent,
  type NumberProblem,
} from './parse';

/** What a number field holds. Unreadable text is kept apart from blank, so a slip never counts as "none". */
export type Figure = number | null | { unreadable: string };

interface FigureRule {
  kind: 'money' | 'count' | 'percent';
  min: number;
  max: number;
  places: number;
}

const MONEY = { kind: 'money', min: 0, max: MAX_PAISE, places: 0 } as const;
const ORDERS = { kind: 'count', min: 0, max: 10_000, places: 4 } as const;

/** Each field's range, for the form and the server alike. Money is in paise. */
export const FIGURE_RULES = {
  investment: MONEY,
  turnover: MONEY,
  exports: MONEY,
  cautiousOrderValue: MONEY,
  cautiousOrdersPerMonth: ORDERS,
  optimisticOrderValue: MONEY,
  optimisticOrdersPerMonth: ORDERS,
  fixedCostMonthly: MONEY,
  unitsMonthly: { kind: 'count', min: 1, max: 1_000_000_000, places: 0 },
  variableCostUnit: MONEY,
  targetMarginPct: { kind: 'percent', min: 0, max: 95, places: 4 },
  competitorQuote: { ...MONEY, min: 1 },
  gstRatePct: { kind: 'percent', min: 0, max: 100, places: 4 },
  hoursMonthly: { kind: 'count', min: 0, max: 744, places: 4 },
  hourlyValue: MONEY,
} as const satisfies Record<string, FigureRule>;

export type FigureName = keyof typeof FIGURE_RULES;
export type FigureProblem = NumberProblem | 'zero' | 'notWhole' | 'identifier';

function readValue(rule: FigureRule, text: string): number | FigureProblem {
  if (rule.kind === 'money') {
    const amount = parseAmount(text);
    return amount.ok ? amount.paise : amount.reason;
  }
  const reading = rule.kind === 'count' ? parseCount(text) : parsePercent(text);
  if (!reading.ok) return reading.reason;
  if (reading.value.gt(rule.max)) return 'tooLarge';
  if (rule.places === 0 && (!reading.value.divisible(1) || mayHavePointForComma(text))) return 'notWhole';
  return reading.value.mul(10 ** rule.places).divisible(1) ? reading.value.valueOf() : 'decimals';
}

/** Stored in place of text that may not be. */
const WITHHELD = '***';

function isKeepable(text: string): boolean {
  return text.length <= MAX_TYPED_LENGTH && text === tidyLine(text) && !containsIdentifier(text);
}

/** Turns typed text into what is stored for it, with the cause if it cannot be used. */
export function readFigure(
  name: FigureName,
  text: string,
): { figure: Figure; problem: FigureProblem | null } {
  const rule = FIGURE_RULES[name];
  const value = readValue(rule, text);
  if (value === 'empty') return { figure: null, problem: value };
  if (typeof value === 'number' && value >= rule.min) return { figure: value, problem: null };

  const typed = text.trim().replace(/\s+/g, ' ');
  const figure = { unreadable: isKeepable(typed) ? typed : WITHHELD };
  if (typeof value === 'number') return { figure, problem: 'zero' };
  const isPastALimit = value === 'tooLarge' || value === 'tooLong';
  return { figure, problem: !isPastALimit && containsIdentifier(typed) ? 'identifier' : value };
}

/** The text that a field opens with. It has no commas, which adding or removing a digit would misplace. */
export function figureText(name: FigureName, figure: Figure): string {
  if (typeof figure !== 'number') return figure?.unreadable ?? '';
  const format = FIGURE_RULES[name].kind === 'money' ? formatRupees : formatNumber;
  return format(figure).replace(/[₹,]/g, '');
}

export function figureSchema(name: FigureName): v.GenericSchema<Figure> {
  const { min, max, places } = FIGURE_RULES[name];
  return v.union([
    v.null(),
    v.pipe(
      v.number(),
      v.check((value) => value >= min && value <= max && Number(value.toFixed(places)) === value),
    ),
    v.object({ unreadable: v.pipe(v.string(), v.nonEmpty(), v.check(isKeepable)) }),
  ]);
}

export function numberOf(figure: Figure): number | null {
  return typeof figure === 'number' ? figure : null;
}

/** A field that keeps a result from being worked out. */
export interface Gap {
  name: FigureName;
  cause: 'blank' | 'invalid';
}

export type Outcome<Result> = { result: Result; gaps: [] } | { result: null; gaps: Gap[] };

/** Runs `compute` once every required figure is in and none, required or optional, is unreadable. */
export function fromFigures<Required extends FigureName, Optional extends FigureName, Result>(
  input: Record<NoInfer<Required | Optional>, Figure>,
  names: { required: readonly Required[]; optional: readonly Optional[] },
  compute: (values: Record<Required, number> & Record<Optional, number | null>) => Result,
): Outcome<Result> {
  const gaps = findGaps(input, names);
  if (gaps.length > 0) return { result: null, gaps };
  return { result: compute(input as Parameters<typeof compute>[0]), gaps: [] };
}

export function findGaps<Name extends FigureName>(
  input: Record<Name, Figure>,
  { required, optional }: { required: readonly Name[]; optional: readonly Name[] },
): Gap[] {
  return [...required, ...optional.filter((name) => input[name] !== null)]
    .filter((name) => typeof input[name] !== 'number')
    .map((name) => ({ name, cause: input[name] === null ? 'blank' : 'invalid' }));
}
