import * as v from 'valibot';
import { counterSchema, readRecord } from '../plans/records';

export const SYNC_LIMITS = { bodyBytes: 1024 * 1024, batch: 500, accountRecords: 50_000 } as const;

/** A record from a newer app, such as one in a new language, is passed over and holds up no other. */
const knownRecords = v.pipe(
  v.array(v.unknown()),
  v.transform((records) => records.flatMap((record) => readRecord(record) ?? [])),
);

export const pullQuerySchema = v.object({
  since: v.optional(v.pipe(v.string(), v.regex(/^\d{0,15}$/), v.transform(Number)), '0'),
});

export const pullReplySchema = v.object({
  records: knownRecords,
  /** Plans that came back after a deletion. The server has lost their children, so phones resend theirs. */
  revivedPlans: v.array(v.string()),
  cursor: counterSchema,
  hasMore: v.boolean(),
  researchConsent: v.boolean(),
});
export type PullReply = v.InferOutput<typeof pullReplySchema>;

/** Records are checked one by one, so that a bad one is refused alone. */
export const pushSchema = v.object({ records: v.array(v.unknown()) });

export const pushReplySchema = v.object({
  /** The server's copy of each record sent. */
  records: knownRecords,
  refused: v.array(
    v.object({ index: v.number(), reason: v.picklist(['invalid_record', 'unknown_plan', 'account_full']) }),
  ),
});
export type PushReply = v.InferOutput<typeof pushReplySchema>;
