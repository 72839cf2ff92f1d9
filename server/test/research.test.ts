import { realServer, times } from './harness';
import { changed, plan } from './samples';

const server = realServer();
const consent = (owner, value) => owner.call('PUT /research-consent', { consent: value });
const rowOf = (owner) =>
  server.sql('select category, verdict, language from research_rows where user_id = $1', [owner.user.id]);
const profile = (language) => ({
  kind: 'profile',
  id: 'profile',
  updatedAt: 1,
  deleted: false,
  data: { language, researchConsent: true },
});

test('sharing is off until consent, follows the newest plan, and is deleted when turned off', async () => {
  const owner = await server.signIn();
  const older = plan(10, { investment: 130e9 });
  await owner.push(profile('ta'), older, plan(20, { investment: 0, turnover: 0 }));
  expect([await rowOf(owner), (await owner.pull()).researchConsent]).toEqual([[], false]);

  await consent(owner, true);
  expect(await rowOf(owner)).toEqual([{ category: 'micro', verdict: 'incomplete', language: 'ta' }]);
  await owner.push(changed(older, 30, {}));
  expect(await rowOf(owner)).toMatchObject([{ category: 'above' }]);

  await consent(owner, false);
  await owner.push(changed(older, 40, {}));
  expect(await rowOf(owner)).toEqual([]);
});

test('staff see counts alone, and no group under five', async () => {
  await times(9, async (index) => {
    const owner = await server.signIn();
    await consent(owner, true);
    await owner.push(profile(index < 5 ? 'hi' : 'bn'));
  });
  expect(await server.staff('research')).toBe('5\tnone\tincomplete\thi\n');
});
