import type { RecordData, RecordKind, RecordOf } from './records';

interface Stamped {
  updatedAt: number;
}

/** Whether a phone's copy beats the server's. A tie goes to the server, so that every phone settles alike. */
export function beatsServerCopy(phoneCopy: Stamped, serverCopy: Stamped | undefined): boolean {
  return !serverCopy || phoneCopy.updatedAt > serverCopy.updatedAt;
}

/** The next version of a record, null `data` deleting it. It beats the last even if the clock is behind. */
export function revise<Kind extends RecordKind>(
  record: RecordOf<Kind>,
  data: RecordData[Kind] | null,
  now: number,
): RecordOf<Kind> {
  return { ...record, data, deleted: data === null, updatedAt: Math.max(now, record.updatedAt + 1) };
}
