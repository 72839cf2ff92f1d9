import type { Category, Language, RecordKind, SyncRecord, Verdict } from '@bidtayaar/core';
import type { HelpRequest } from '@bidtayaar/core/api';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const ZONED = { withTimezone: true } as const;
const AS_NUMBER = { mode: 'number' } as const;
const WITH_OWNER = { onDelete: 'cascade' } as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  googleSubject: text().unique('users_google_subject_unique'),
  /** Rises by one for each record written. It is the sync cursor. */
  revision: bigint(AS_NUMBER).notNull().default(0),
  recordCount: integer().notNull().default(0),
  researchConsentAt: timestamp(ZONED),
  createdAt: timestamp(ZONED).notNull().defaultNow(),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, so that its other phones can be told. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const loginCodes = pgTable('login_codes', {
  /** A keyed hash of the address. */
  addressKey: text().primaryKey(),
  codeHash: text(),
  sentAt: timestamp(ZONED),
  sendingUntil: timestamp(ZONED),
  wrongEntries: integer().notNull().default(0),
  lockedUntil: timestamp(ZONED),
  expiresAt: timestamp(ZONED).notNull(),
});

export const quotas = pgTable('quotas', {
  key: text().primaryKey(),
  used: integer().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
});

export const records = pgTable(
  'records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, WITH_OWNER),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    updatedAt: bigint(AS_NUMBER).notNull(),
    /** Null for a tombstone. */
    data: jsonb().$type<SyncRecord['data']>(),
    revision: bigint(AS_NUMBER).notNull(),
    /** For a plan: the revision at which it last came back from deletion. */
    revivedAt: bigint(AS_NUMBER),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    index().on(table.userId, table.revision),
    index().on(table.userId, table.revivedAt).where(isNotNull(table.revivedAt)),
  ],
);

export const helpRequests = pgTable(
  'help_requests',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, WITH_OWNER),
    id: uuid().notNull(),
    reference: text().notNull().unique(),
    type: text().$type<HelpRequest['type']>().notNull(),
    name: text().notNull(),
    contactMethod: text().$type<HelpRequest['contactMethod']>().notNull(),
    contactValue: text().notNull(),
    district: text().notNull(),
    language: text().$type<Language>().notNull(),
    note: text().notNull(),
    status: text().$type<HelpRequest['status']>().notNull(),
    consentAt: timestamp(ZONED).notNull(),
    createdAt: timestamp(ZONED).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
export type HelpRow = typeof helpRequests.$inferSelect;

/** Holds only a reference. The mail's text is made when it is sent. */
export const staffMail = pgTable('staff_mail', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: text().$type<'new' | 'stop'>().notNull(),
  reference: text().notNull(),
});

export const researchRows = pgTable('research_rows', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, WITH_OWNER),
  category: text().$type<Category>().notNull(),
  verdict: text().$type<Verdict>().notNull(),
  language: text().$type<Language>(),
});
