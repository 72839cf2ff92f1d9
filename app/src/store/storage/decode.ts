import {
  blankPlan,
  counterSchema,
  planIdOf,
  readRecord,
  recordKey,
  withRecords,
  type PlanRecord,
  type SyncRecord,
} from '@bidtayaar/core';
import { helpDraftSchema } from '@bidtayaar/core/api';
import * as v from 'valibot';
import { APP_VERSION } from '../../config/identity';
import { NOTHING_SAVED, type Saved } from '../state';
import { DEVICE_KEY, FORMAT_VERSION, PLAN_KEY_PREFIX, REMOVED, type Entry } from './format';

export class NewerFormatError extends Error {}

const accountSchema = v.object({
  id: v.string(),
  email: v.string(),
  phase: v.picklist(['choosing', 'active', 'expired']),
  cursor: counterSchema,
  lastSyncAt: v.nullable(counterSchema),
  researchConsent: v.boolean(),
});

const jsonObjectSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown()));

/** One stored value, read part by part so that damage to one part costs no other. */
class StoredValue {
  isDamaged = false;
  private readonly fields: Record<string, unknown>;

  constructor(text: string) {
    const parsed = v.safeParse(jsonObjectSchema, text);
    this.fields = parsed.success ? parsed.output : {};
    if (this.field('version', counterSchema, FORMAT_VERSION) > FORMAT_VERSION) throw new NewerFormatError();
  }

  field<Value>(name: string, schema: v.GenericSchema<unknown, Value>, otherwise: NoInfer<Value>): Value {
    const reading = v.safeParse(schema, this.fields[name]);
    if (!reading.success) this.isDamaged = true;
    return reading.success ? reading.output : otherwise;
  }

  records<Kept extends SyncRecord>(belongs: (record: SyncRecord) => record is Kept): Kept[] {
    const stored = this.field('records', v.array(v.unknown()), []);
    const kept = stored
      .map(readRecord)
      .filter((record): record is Kept => record !== null && belongs(record));
    if (kept.length < stored.length) this.isDamaged = true;
    return kept;
  }

  marks(): string[] {
    return this.field('pending', v.array(v.string()), []);
  }
}

function readDevice(value: StoredValue, saved: Saved): void {
  saved.profile = value.records((record) => record.kind === 'profile')[0] ?? null;
  saved.pending.profile = saved.profile ? value.marks() : [];
  saved.activePlanId = value.field('activePlanId', v.nullable(v.string()), null);
  saved.account = value.field('account', v.nullable(accountSchema), null);
  // An earlier version may have passed over records that this one understands.
  const wasUpdated = value.field('appVersion', v.string(), '') !== APP_VERSION;
  if (wasUpdated && saved.account) saved.account.cursor = 0;
  // Lazy, so that a launch with no draft loads none of the API's schemas.
  saved.helpDraft = value.field('helpDraft', v.nullable(v.lazy(() => helpDraftSchema)), null);
}

function readPlan(id: string, value: StoredValue, saved: Saved): void {
  const records = value.records(
    (record): record is PlanRecord => record.kind !== 'profile' && planIdOf(record) === id,
  );
  if (records.length === 0) return;
  saved.plans[id] = withRecords(blankPlan(id), records);
  const marks = new Set(value.marks());
  saved.pending[id] = records.map(recordKey).filter((key) => marks.has(key));
}

/** What could be read, and the entries that held anything which could not. */
export function decode(entries: Entry[]): { saved: Saved; damaged: Entry[] } {
  const saved: Saved = { ...NOTHING_SAVED, plans: {}, pending: {} };
  const damaged: Entry[] = [];
  for (const [key, text] of entries) {
    if (text === REMOVED) continue;
    const value = new StoredValue(text);
    if (key === DEVICE_KEY) readDevice(value, saved);
    else readPlan(key.slice(PLAN_KEY_PREFIX.length), value, saved);
    if (value.isDamaged) damaged.push([key, text]);
  }
  // Pulling from the start brings back whatever the account still has of the damaged part.
  if (damaged.length > 0 && saved.account) saved.account = { ...saved.account, cursor: 0 };
  return { saved, damaged };
}
