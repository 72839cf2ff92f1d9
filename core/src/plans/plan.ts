import type { Figure, FigureName } from '../amounts/figures';
import { revise } from './newestWins';
import type { PlanRecord, RecordData, RecordKind, RecordOf } from './records';
import { ORDER_GAP, SEEDED_STEPS } from './steps';

export const MAX_PLANS = 50;

export type Section = 'plan' | 'revenue' | 'pricing' | 'effort';
export type Answers = Pick<RecordData, Section>;

/** A plan with everything under it. Items are keyed by id. */
export type Plan = { [Kind in Section]: RecordOf<Kind> } & {
  id: string;
  items: Record<string, RecordOf<'item'>>;
};

const BLANK: Answers = {
  plan: {
    name: null,
    createdAt: 0,
    investment: null,
    turnover: null,
    exports: null,
    offering: null,
    businessKind: null,
    docsHeld: { pan: false, bank: false, gst: false, udyam: false },
  },
  revenue: {
    cautiousOrderValue: 25_000_00,
    cautiousOrdersPerMonth: 1,
    optimisticOrderValue: 50_000_00,
    optimisticOrdersPerMonth: 3,
    isDefault: true,
  },
  pricing: {
    fixedCostMonthly: null,
    unitsMonthly: null,
    variableCostUnit: null,
    targetMarginPct: null,
    competitorQuote: null,
    gstRatePct: null,
  },
  effort: { hoursMonthly: null, hourlyValue: null },
};

export function untouched<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  data: RecordData[Kind],
): RecordOf<Kind> {
  return { kind, id, updatedAt: 0, deleted: false, data };
}

export function itemId(planId: string, suffix: string): string {
  return `${planId}:${suffix}`;
}

/** Every phone makes the same blank from an id, so untouched records need be neither stored nor sent. */
export function blankPlan(id: string): Plan {
  const seeds = SEEDED_STEPS.map((key, index) =>
    untouched('item', itemId(id, key), {
      key,
      title: null,
      done: false,
      source: 'seed',
      order: index * ORDER_GAP,
    }),
  );
  return {
    id,
    plan: untouched('plan', id, BLANK.plan),
    revenue: untouched('revenue', id, BLANK.revenue),
    pricing: untouched('pricing', id, BLANK.pricing),
    effort: untouched('effort', id, BLANK.effort),
    items: Object.fromEntries(seeds.map((seed) => [seed.id, seed])),
  };
}

export function answersOf(plan: Plan): Answers {
  return {
    plan: plan.plan.data ?? BLANK.plan,
    revenue: plan.revenue.data ?? BLANK.revenue,
    pricing: plan.pricing.data ?? BLANK.pricing,
    effort: plan.effort.data ?? BLANK.effort,
  };
}

export function childrenOf(plan: Plan): PlanRecord[] {
  return [plan.revenue, plan.pricing, plan.effort, ...Object.values(plan.items)];
}

/** The plan's own record, then each child that differs from the blank. */
export function editedRecords(plan: Plan): PlanRecord[] {
  return [plan.plan, ...childrenOf(plan).filter((child) => child.updatedAt > 0)];
}

export function findRecord(plan: Plan, { kind, id }: PlanRecord): PlanRecord | undefined {
  return kind === 'item' ? plan.items[id] : plan[kind];
}

/** Puts records in their places. A deleted plan keeps nothing but its tombstone. */
export function withRecords(plan: Plan, records: PlanRecord[]): Plan {
  const next = { ...plan };
  for (const record of records) {
    if (record.kind !== 'item') {
      Object.assign(next, { [record.kind]: record });
      continue;
    }
    if (next.items === plan.items) next.items = { ...plan.items };
    next.items[record.id] = record;
  }
  return next.plan.deleted ? { ...blankPlan(plan.id), plan: next.plan } : next;
}

/** An edit: the records that it changes in a plan, stamped from `now`. */
export type PlanEdit = (plan: Plan, now: number) => PlanRecord[];

export function setAnswers<Kind extends Section>(section: Kind, change: Partial<Answers[Kind]>): PlanEdit {
  const ownFigures = section === 'revenue' ? { isDefault: false } : {};
  return (plan, now) => {
    const data = { ...answersOf(plan)[section], ...change, ...ownFigures };
    return [revise<Section>(plan[section], data, now) as PlanRecord];
  };
}

function sectionOf(name: FigureName): Section {
  return (['revenue', 'pricing', 'effort'] as const).find((section) => name in BLANK[section]) ?? 'plan';
}

export function figureOf(plan: Plan, name: FigureName): Figure {
  const figures: Partial<Record<FigureName, Figure>> = answersOf(plan)[sectionOf(name)];
  return figures[name] ?? null;
}

export function setFigure(name: FigureName, figure: Figure): PlanEdit {
  return setAnswers(sectionOf(name), { [name]: figure });
}

/** Whether the owner has put anything at all into a plan. */
export function hasContent(plan: Plan): boolean {
  const { createdAt: _, docsHeld, ...answers } = answersOf(plan).plan;
  return (
    Object.values(answers).some((answer) => answer !== null) ||
    Object.values(docsHeld).includes(true) ||
    editedRecords(plan).length > 1
  );
}

export function lastEditOf(plan: Plan): number {
  return editedRecords(plan).reduce((latest, record) => Math.max(latest, record.updatedAt), 0);
}
