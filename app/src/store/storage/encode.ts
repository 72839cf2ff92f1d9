import { editedRecords, isStepItem, recordKey, type Plan } from '@bidtayaar/core';
import type { Saved } from '../state';
import { DEVICE_KEY, FORMAT_VERSION, PLAN_KEY_PREFIX, REMOVED, type Entry } from './format';

function encodePlan(plan: Plan | undefined, pending: string[] = []): string {
  // A tombstone is kept until the server has it, and for good only where the same id could come back.
  const records = (plan ? editedRecords(plan) : []).filter(
    (record) => !record.deleted || isStepItem(record.id) || pending.includes(recordKey(record)),
  );
  return records.length === 0 ? REMOVED : JSON.stringify({ version: FORMAT_VERSION, records, pending });
}

function encodeDevice({ profile, pending, activePlanId, account, helpDraft }: Saved): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    records: profile ? [profile] : [],
    pending: pending.profile ?? [],
    activePlanId,
    account,
    helpDraft,
  });
}

export function encodeKey(key: string, saved: Saved): Entry {
  if (key === DEVICE_KEY) return [key, encodeDevice(saved)];
  const id = key.slice(PLAN_KEY_PREFIX.length);
  return [key, encodePlan(saved.plans[id], saved.pending[id])];
}

/** The device key holds the sync cursor, so it comes last: iOS writes the keys of one call in turn. */
export function changedKeys(before: Saved, after: Saved): string[] {
  const planKeys = Object.keys({ ...before.plans, ...after.plans })
    .filter((id) => before.plans[id] !== after.plans[id] || before.pending[id] !== after.pending[id])
    .map((id) => PLAN_KEY_PREFIX + id);
  return encodeDevice(before) === encodeDevice(after) ? planKeys : [...planKeys, DEVICE_KEY];
}
