import { realServer, refusal, times } from './harness';
import { changed, item, plan, tombstone } from './samples';

const server = realServer();

test('only what is strictly newer is taken, and the reply is the server’s copy', async () => {
  const owner = await server.signIn();
  const first = plan(10, { name: 'First' });
  await owner.push(first);
  for (const stamp of [9, 10])
    expect((await owner.push(changed(first, stamp, { name: 'Other' }))).records).toEqual([first]);
  expect((await owner.pull(1)).records).toEqual([]);

  const farFuture = changed(first, Number.MAX_SAFE_INTEGER, { name: 'दुकान 😀 "; drop table records --' });
  await owner.push(changed(first, 11, { name: 'Between' }), farFuture, first);
  expect(await owner.pull(1)).toMatchObject({ records: [farFuture], cursor: 2, hasMore: false });
});

test('a cursor misses none of 300 pushes that race with its pulls', async () => {
  const owner = await server.signIn();
  let isPushing = true;
  const pushing = times(10, async () => {
    for (let count = 0; count < 30; count++) await owner.push(plan());
  }).finally(() => (isPushing = false));

  const seen = [];
  for (let cursor = 0, again = true; again;) {
    again = isPushing;
    const page = await owner.pull(cursor);
    seen.push(...page.records.map((record) => record.id));
    cursor = page.cursor;
  }
  await pushing;
  expect([seen.length, new Set(seen).size]).toEqual([300, 300]);
});

test('a bad record is refused alone', async () => {
  const owner = await server.signIn();
  const good = plan();
  const bad = [
    item(good, 'ABCDE1234F'),
    item(good, 'x'.repeat(121)),
    plan(10, { turnover: -1 }),
    { ...good, deleted: true },
    null,
  ];
  const reply = await owner.push(...bad, item(plan()), good, item(good, 'Half \ud83d an emoji\u0000'));
  expect(reply.refused.map(({ index, reason }) => [index, reason])).toEqual([
    ...bad.map((_, index) => [index, 'invalid_record']),
    [5, 'unknown_plan'],
  ]);
  expect((await owner.pull()).records).toMatchObject([good, { data: { title: 'Half an emoji' } }]);
});

test('a deleted item stays deleted and leaves no text', async () => {
  const owner = await server.signIn();
  const parent = plan();
  const step = item(parent, 'Private words');
  await owner.push(parent, step);
  await owner.push(tombstone(step, 20));
  expect((await owner.push(step)).records).toEqual([tombstone(step, 20)]);
  expect(await server.dump()).not.toContain('Private words');
});

test('a deleted plan loses its children, and a newer copy of the plan brings it back with them', async () => {
  const owner = await server.signIn();
  const parent = plan();
  const step = item(parent);
  await owner.push(parent, step);
  await owner.push(tombstone(parent, 20));
  expect((await owner.push(changed(step, 99, { done: true }))).records).toEqual([tombstone(parent, 20)]);
  const { records, cursor } = await owner.pull();
  expect(records).toEqual([tombstone(parent, 20)]);

  await owner.push(step, changed(parent, 30, {}));
  expect(await owner.pull(cursor)).toMatchObject({
    records: [{ id: parent.id, deleted: false }, step],
    revivedPlans: [parent.id],
  });
});

test('500 records a push and a page', async () => {
  const owner = await server.signIn();
  const records = Array.from({ length: 501 }, () => plan());
  expect(await owner.call('POST /sync', { records })).toMatchObject(refusal(413, 'too_large'));
  await owner.push(...records.slice(0, 500));
  await owner.push(records[500]);
  const first = await owner.pull();
  expect([first.records.length, first.hasMore]).toEqual([500, true]);
  expect(await owner.pull(first.cursor)).toMatchObject({ records: [records[500]], hasMore: false });
});

test('a full account refuses new records only, and deleting a plan makes room', async () => {
  const owner = await server.signIn();
  await server.sql('update users set record_count = 49998 where id = $1', [owner.user.id]);
  const parent = plan();
  expect((await owner.push(parent, item(parent), item(parent))).refused).toEqual([
    { index: 2, reason: 'account_full' },
  ]);
  expect((await owner.push(tombstone(parent, 20))).refused).toEqual([]);
  expect((await owner.push(plan())).refused).toEqual([]);
});

test('two users with the same ids never touch each other', async () => {
  const [one, other] = await times(2, () => server.signIn());
  const parent = plan(50, { name: 'Mine' });
  const step = item(parent);
  await one.push(parent, step);
  expect((await other.pull()).records).toEqual([]);
  expect((await other.push(step)).records).toEqual([]);

  const older = changed(parent, 1, { name: 'Theirs' });
  expect((await other.push(older)).records).toEqual([older]);
  await other.push(tombstone(parent, 99));
  expect((await one.pull()).records).toEqual([parent, step]);
});

test('replies are not to be cached', async () => {
  const headers = { authorization: `Bearer ${(await server.signIn()).token}` };
  expect((await fetch(`${server.backend.url}/sync`, { headers })).headers.get('cache-control')).toBe(
    'no-store',
  );
});
