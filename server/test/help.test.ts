import { eventually, mailIsDown, realServer, refusal, statuses, times } from './harness';
import { helpRequest } from './samples';

const server = realServer();
const submit = (owner, fields) => owner.call('POST /help-requests', helpRequest(fields));

test.each([
  [{ consent: false }, 'invalid_request'],
  [{ consent: undefined }, 'invalid_request'],
  [{ note: 'x'.repeat(501) }, 'invalid_request'],
  [{ contactValue: '12345' }, 'invalid_request'],
  [{ note: 'Aadhaar 9999 4105 7058' }, 'identifier_refused'],
  [{ district: 'abcde1234f' }, 'identifier_refused'],
])('a bad request is refused (%#)', async (fields, code) => {
  expect(await submit(await server.signIn(), fields)).toMatchObject(refusal(400, code));
});

test('of ten at once three are open, and a second tap returns the first request with no second mail', async () => {
  const owner = await server.signIn();
  const replies = await times(10, () => submit(owner));
  expect(statuses(replies)).toEqual([200, 200, 200, ...Array(7).fill(409)]);
  const first = replies.find((reply) => reply.status === 200);
  expect(await submit(owner, { id: first.body.id })).toEqual(first);
  await server.outboxEmpties();
  expect(server.mailsAbout(first.body.reference)).toHaveLength(1);
});

test('the owner’s words reach only the body of the mail', async () => {
  const fields = {
    name: 'Owner\r\nBcc: other@example.com',
    note: '<b>Hi</b>\nName: Someone',
    contactMethod: 'email',
    contactValue: 'asham1990k@example.com',
  };
  const { reference } = (await submit(await server.signIn(), fields)).body;
  await server.outboxEmpties();
  const [{ to, subject, text }] = server.mailsAbout(reference);
  expect([to, subject]).toEqual([['staff@bidtayaar.example'], `New help request ${reference}`]);
  for (const line of [
    'Name: Owner Bcc: other@example.com',
    '> <b>Hi</b>\n> Name: Someone',
    fields.contactValue,
    `npm run staff -- close ${reference}`,
  ]) {
    expect(text).toContain(line);
  }
});

test('someone else’s request cannot be seen, fetched by id or withdrawn', async () => {
  const [owner, other] = await times(2, () => server.signIn());
  const { body } = await submit(owner);
  expect((await other.call('GET /help-requests')).body).toEqual([]);
  expect(await other.call(`POST /help-requests/${body.id}/withdraw`)).toMatchObject(
    refusal(404, 'not_found'),
  );
  expect((await submit(other, { id: body.id, name: 'Other' })).body.name).toBe('Other');
  await other.call(`POST /help-requests/${body.id}/withdraw`);
  expect((await owner.call('GET /help-requests')).body).toEqual([body]);
});

test('mail waits while SMTP is down, and a request withdrawn meanwhile sends no contact details', async () => {
  const owner = await server.signIn();
  const tried = [];
  server.beforeMail = ({ subject }) => mailIsDown(tried.push(subject));
  const kept = (await submit(owner)).body;
  const dropped = (await submit(owner, { contactValue: '9000000001' })).body;
  const replies = await times(2, () => owner.call(`POST /help-requests/${dropped.id}/withdraw`));
  expect(replies).toMatchObject(Array(2).fill({ body: { status: 'withdrawn' } }));
  await eventually(() => expect(tried.join()).toContain('Stop contact'));

  server.beforeMail = null;
  await submit(owner);
  await server.outboxEmpties();
  expect(server.mailsAbout(kept.reference)).toHaveLength(1);
  expect(server.mailsAbout(dropped.reference)).toMatchObject([
    { subject: expect.stringMatching(/^Stop contact/) },
  ]);
  expect(JSON.stringify(server.mails) + (await server.dump())).not.toContain('9000000001');
});

test('staff list, acknowledge and close requests, which frees a place', async () => {
  const owner = await server.signIn();
  const [{ body }] = await times(3, () => submit(owner));
  await server.staff('acknowledge', body.reference.toLowerCase());
  expect(await server.staff()).toContain(`${body.reference}\tacknowledged`);
  expect((await submit(owner)).status).toBe(409);
  await server.staff('close', body.reference);
  expect((await submit(owner)).status).toBe(200);
  await expect(server.staff('acknowledge', body.reference)).rejects.toThrow('is not an open request');
});
