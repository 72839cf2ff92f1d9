import { editedRecords, isStepItem, recordKey, type PlanRecord } from '@bidtayaar/core';
import { APP_VERSION } from '../../config/identity';
import type { Saved } from '../state';
import { DEVICE_KEY, FORMAT_VERSION, PLAN_KEY_PREFIX, REMOVED, type Entry } from './format';

function encodePlan(id: string, { plans, pending: marks, account }: Saved): string {
  const [plan, pending = []] = [plans[id], marks[id]];
  // An own step's tombstone goes once the server has it. Those of keyed steps and synced plans are few, and stay.
  const isKept = (record: PlanRecord): boolean =>
    !record.deleted ||
    isStepItem(record.id) ||
    (record.kind === 'plan' && account !== null) ||
    pending.includes(recordKey(record));
  const records = plan ? editedRecords(plan).filter(isKept) : [];
  return records.length === 0 ? REMOVED : JSON.stringify({ version: FORMAT_VERSION, records, pending });
}

function encodeDevice({ profile, pending, activePlanId, account, helpDraft }: Saved): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    appVersion: APP_VERSION,
    records: profile ? [profile] : [],
    pending: pending.profile ?? [],
    activePlanId,
    account,
    helpDraft,
  });
}

export function encodeKey(key: string, saved: Saved): Entry {
  return [
    key,
    key === DEVICE_KEY ? encodeDevice(saved) : encodePlan(key.slice(PLAN_KEY_PREFIX.length), saved),
  ];
}

/** The device key holds the sync cursor, so it comes last: iOS writes the keys of one call in turn. */
export function changedKeys(before: Saved, after: Saved): string[] {
  const planKeys = Object.keys({ ...before.plans, ...after.plans })
    .filter((id) => before.plans[id] !== after.plans[id] || before.pending[id] !== after.pending[id])
    .map((id) => PLAN_KEY_PREFIX + id);
  return encodeDevice(before) === encodeDevice(after) ? planKeys : [...planKeys, DEVICE_KEY];
}
