import { MSME_LIMITS, type LimitRow } from '../rules/msme';

export type Category = LimitRow['category'] | 'above' | 'none';
type Measure = 'investment' | 'turnover';

/** Where one figure stands, taken alone. */
export interface Standing {
  measure: Measure;
  value: number;
  isLessExports: boolean;
  category: Exclude<Category, 'none'>;
}

export interface Classification {
  category: Category;
  /** The figures that put the firm in its category. */
  decidedBy: Measure[];
  /** One for each figure given. */
  standings: Standing[];
}

const RISING: Category[] = [...MSME_LIMITS.rows.map((row) => row.category), 'above'];

export function limitOf(row: LimitRow, measure: Measure): number {
  return measure === 'investment' ? row.maxInvestment : row.maxTurnover;
}

function standing(measure: Measure, total: number, exported = 0): Standing {
  const value = total - exported;
  const row = MSME_LIMITS.rows.find((candidate) => value <= limitOf(candidate, measure));
  return { measure, value, isLessExports: exported > 0, category: row?.category ?? 'above' };
}

/** The lowest category that both figures fit. Each is in paise, or null when not given. */
export function classify(
  figures: Record<Measure, number | null> & { exports?: number | null },
): Classification {
  const { investment, turnover } = figures;
  const exported = figures.exports ?? 0;
  const none: Classification = { category: 'none', decidedBy: [], standings: [] };
  if (turnover !== null && exported > turnover) return none;

  const standings: Standing[] = [];
  if (investment !== null) standings.push(standing('investment', investment));
  if (turnover !== null) standings.push(standing('turnover', turnover, exported));

  const category = RISING[Math.max(...standings.map((each) => RISING.indexOf(each.category)))];
  // One figure above every limit settles it, whatever the other turns out to be.
  if (!category || (standings.length < 2 && category !== 'above')) return none;
  const decidedBy = standings.filter((each) => each.category === category).map((each) => each.measure);
  return { category, decidedBy, standings };
}

/** The row that a category fits and the one it has outgrown, where there is one. */
export function rowsAround(category: Category): { fits?: LimitRow; outgrown?: LimitRow } {
  const rank = RISING.indexOf(category);
  return { fits: MSME_LIMITS.rows[rank], outgrown: MSME_LIMITS.rows[rank - 1] };
}
