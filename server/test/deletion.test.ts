import { realServer, refusal, statuses } from './harness';
import { helpRequest, item, plan } from './samples';

const server = realServer();

test('deleting an account leaves no trace, tells staff to stop, and tells its other phones', async () => {
  const owner = await server.signIn();
  const otherPhone = await server.signIn(owner.user.email);
  const parent = plan(10, { name: 'Erase plan' });
  await owner.push(parent, item(parent, 'Erase step'));
  await owner.call('PUT /research-consent', { consent: true });
  const { reference } = (await owner.call('POST /help-requests', helpRequest({ name: 'Erase name' }))).body;
  await server.outboxEmpties();

  const [deletion, ...racing] = await Promise.all([
    owner.call('DELETE /account'),
    ...Array.from({ length: 5 }, () =>
      otherPhone.call('POST /sync', { records: [item(parent, 'Erase late')] }),
    ),
  ]);
  expect(deletion.status).toBe(200);
  expect(statuses(racing).filter((status) => status !== 200 && status !== 410)).toEqual([]);
  await server.outboxEmpties();
  expect(await server.dump()).not.toMatch(
    new RegExp(`${owner.user.id}|${owner.user.email}|${parent.id}|Erase `),
  );
  expect(server.mailsAbout(reference).at(-1)).toMatchObject({
    subject: expect.stringMatching(/^Stop/),
    text: expect.not.stringContaining('Erase'),
  });

  expect((await (await server.signIn(owner.user.email)).pull()).records).toEqual([]);
  expect(await otherPhone.call('GET /sync')).toMatchObject(refusal(410, 'account_deleted'));
  expect(await owner.call('DELETE /account')).toMatchObject(refusal(410, 'account_deleted'));
});
