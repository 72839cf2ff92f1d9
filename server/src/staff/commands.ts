import { and, count, desc, eq, gte } from 'drizzle-orm';
import type { Database } from '../db/database';
import { helpRequests, researchRows } from '../db/schema';
import { IS_OPEN } from '../help/requests';

// A smaller group could point to a single business.
const SMALLEST_GROUP = 5;

const USAGE = `Usage: npm run staff -- <command>
  list                    Show open help requests, oldest first (the default)
  acknowledge REFERENCE   Mark a request as taken up
  close REFERENCE         Mark a request as done
  research                Show research counts, leaving out groups under ${SMALLEST_GROUP}`;

interface Outcome {
  ok: boolean;
  text: string;
}

function table(rows: unknown[][], whenEmpty: string): Outcome {
  return { ok: true, text: rows.map((row) => row.join('\t')).join('\n') || whenEmpty };
}

async function listOpen(db: Database): Promise<Outcome> {
  const open = await db.select().from(helpRequests).where(IS_OPEN).orderBy(helpRequests.createdAt);
  const rows = open.map(({ reference, status, createdAt, type, language, district, name, contactValue }) => [
    reference,
    status,
    createdAt.toISOString().slice(0, 10),
    type,
    language,
    district,
    name,
    contactValue,
  ]);
  return table(rows, 'No open requests.');
}

async function setStatus(
  db: Database,
  reference: string,
  status: 'acknowledged' | 'closed',
): Promise<Outcome> {
  const { rowCount } = await db
    .update(helpRequests)
    .set({ status })
    .where(and(eq(helpRequests.reference, reference), IS_OPEN));
  return rowCount
    ? { ok: true, text: `${reference} is ${status}.` }
    : { ok: false, text: `${reference} is not an open request. It may have been closed or withdrawn.` };
}

async function researchCounts(db: Database): Promise<Outcome> {
  const { category, verdict, language } = researchRows;
  const groups = await db
    .select({ owners: count(), category, verdict, language })
    .from(researchRows)
    .groupBy(category, verdict, language)
    .having(gte(count(), SMALLEST_GROUP))
    .orderBy(desc(count()));
  return table(groups.map(Object.values), `No group has ${SMALLEST_GROUP} or more owners yet.`);
}

export async function staffCommand(db: Database, [command = 'list', typed]: string[]): Promise<Outcome> {
  const reference = typed?.toUpperCase();
  if (command === 'list') return listOpen(db);
  if (command === 'research') return researchCounts(db);
  if (command === 'acknowledge' && reference) return setStatus(db, reference, 'acknowledged');
  if (command === 'close' && reference) return setStatus(db, reference, 'closed');
  return { ok: false, text: USAGE };
}
