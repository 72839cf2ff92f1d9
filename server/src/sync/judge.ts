import { beatsServerCopy, planIdOf, recordKey, type SyncRecord } from '@bidtayaar/core';
import type { PushReply } from '@bidtayaar/core/api';

interface Judgement {
  /** The pushed records that are to be written. */
  winners: SyncRecord[];
  reply: PushReply;
}

function planKeyOf(record: SyncRecord): string | null {
  return record.kind === 'plan' || record.kind === 'profile'
    ? null
    : recordKey({ kind: 'plan', id: planIdOf(record) });
}

/** Decides a push against what is stored. Null stands for a record that was not valid, and `room` is for new ones. */
export function judge(
  pushed: (SyncRecord | null)[],
  stored: Map<string, SyncRecord>,
  room: number,
): Judgement {
  const copies = new Map(stored);
  const refused: PushReply['refused'] = [];
  const answered = new Set<string>();

  function consider(record: SyncRecord | null): PushReply['refused'][number]['reason'] | null {
    if (!record) return 'invalid_record';
    const planKey = planKeyOf(record);
    if (planKey && !copies.has(planKey)) return 'unknown_plan';
    if (planKey && copies.get(planKey)?.deleted) {
      answered.add(planKey);
      return null;
    }
    const key = recordKey(record);
    if (!copies.has(key) && copies.size - stored.size >= room) return 'account_full';
    if (beatsServerCopy(record, copies.get(key))) copies.set(key, record);
    answered.add(key);
    return null;
  }

  // Plans go first, since what becomes of a child depends on its plan.
  const isPlan = ([, record]: [number, SyncRecord | null]): number => Number(record?.kind === 'plan');
  for (const [index, record] of [...pushed.entries()].sort((a, b) => isPlan(b) - isPlan(a))) {
    const reason = consider(record);
    if (reason) refused.push({ index, reason });
  }

  const records = [...answered].flatMap((key) => copies.get(key) ?? []);
  return {
    winners: records.filter((record) => record !== stored.get(recordKey(record))),
    reply: { records, refused },
  };
}
