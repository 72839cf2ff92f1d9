import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export interface Context {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  now(): Date;
}
