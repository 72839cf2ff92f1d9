import * as v from 'valibot';
import { figureSchema, type Figure, type FigureName } from '../amounts/figures';
import { BUSINESS_KINDS, OFFERINGS } from '../eligibility/business';
import { LANGUAGES } from '../languages';
import { textSchema } from '../text/freeText';
import { STEP_KEYS } from './steps';

export const counterSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

function figures<Name extends FigureName>(...names: Name[]): Record<Name, v.GenericSchema<Figure>> {
  const entries = names.map((name) => [name, figureSchema(name)]);
  return Object.fromEntries(entries) as Record<Name, v.GenericSchema<Figure>>;
}

const DATA_SCHEMAS = {
  profile: v.object({ language: v.picklist(LANGUAGES) }),
  plan: v.object({
    name: v.nullable(textSchema('planName')),
    createdAt: counterSchema,
    ...figures('investment', 'turnover', 'exports'),
    offering: v.nullable(v.picklist(OFFERINGS)),
    businessKind: v.nullable(v.picklist(BUSINESS_KINDS)),
    docsHeld: v.object({ pan: v.boolean(), bank: v.boolean(), gst: v.boolean(), udyam: v.boolean() }),
  }),
  revenue: v.object({
    ...figures(
      'cautiousOrderValue',
      'cautiousOrdersPerMonth',
      'optimisticOrderValue',
      'optimisticOrdersPerMonth',
    ),
    isDefault: v.boolean(),
  }),
  pricing: v.object({
    ...figures('fixedCostMonthly', 'unitsMonthly', 'variableCostUnit', 'targetMarginPct'),
    ...figures('competitorQuote', 'gstRatePct'),
  }),
  effort: v.object({ ...figures('hoursMonthly', 'hourlyValue') }),
  item: v.pipe(
    v.object({
      key: v.nullable(v.picklist(STEP_KEYS)),
      title: v.nullable(textSchema('itemTitle')),
      done: v.boolean(),
      source: v.picklist(['seed', 'eligibility', 'user']),
      order: v.pipe(v.number(), v.safeInteger()),
    }),
    v.check((item) => item.key !== null || item.title !== null),
  ),
};

export type RecordKind = keyof typeof DATA_SCHEMAS;
export type RecordData = { [Kind in RecordKind]: v.InferOutput<(typeof DATA_SCHEMAS)[Kind]> };
export type PlanData = RecordData['plan'];
export type RevenueInput = RecordData['revenue'];
export type PricingInput = RecordData['pricing'];
export type EffortInput = RecordData['effort'];
export type ItemData = RecordData['item'];

/** The unit of storage and of sync. A deleted record is a tombstone, and its `data` is null. */
export interface RecordOf<Kind extends RecordKind> {
  kind: Kind;
  /** "profile"; the plan's UUID for a plan and its inputs; that UUID, a colon and a suffix for an item. */
  id: string;
  /** Milliseconds since 1970. Zero means never edited. */
  updatedAt: number;
  deleted: boolean;
  data: RecordData[Kind] | null;
}
export type SyncRecord = { [Kind in RecordKind]: RecordOf<Kind> }[RecordKind];
export type PlanRecord = Exclude<SyncRecord, { kind: 'profile' }>;

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const PLAN_ID = new RegExp(`^${UUID}$`);
const ITEM_ID = new RegExp(`^${UUID}:[0-9A-Za-z-]{1,36}$`);

const ID_PATTERNS: Record<RecordKind, RegExp> = {
  item: ITEM_ID,
  plan: PLAN_ID,
  revenue: PLAN_ID,
  pricing: PLAN_ID,
  effort: PLAN_ID,
  profile: /^profile$/,
};

const recordSchema = v.pipe(
  v.variant(
    'kind',
    (Object.keys(ID_PATTERNS) as RecordKind[]).map((kind) =>
      v.object({
        kind: v.literal(kind),
        id: v.pipe(v.string(), v.regex(ID_PATTERNS[kind])),
        updatedAt: counterSchema,
        deleted: v.boolean(),
        data: v.nullable(DATA_SCHEMAS[kind]),
      }),
    ),
  ),
  v.check((record) => record.deleted === (record.data === null)),
  v.check((record) => !(record.deleted && record.kind === 'profile')),
) as v.GenericSchema<unknown, SyncRecord>;

export function readRecord(value: unknown): SyncRecord | null {
  const reading = v.safeParse(recordSchema, value, { abortEarly: true });
  return reading.success ? reading.output : null;
}

export function recordKey({ kind, id }: Pick<SyncRecord, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

export function planIdOf({ id }: Pick<SyncRecord, 'id'>): string {
  return id.slice(0, 36);
}
