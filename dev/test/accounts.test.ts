import { createApi } from '@bidtayaar/app/src/api/client';
import { ApiError } from '@bidtayaar/app/src/api/errors';
import { activePlan, languageOf, pendingChanges } from '@bidtayaar/app/src/store/state';
import { addItem, checklistOf, itemId, setAnswers, setItemDone } from '@bidtayaar/core';
import { newEmail, realServer } from '@bidtayaar/server/test/harness';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { sampleStorage } from '../bench/samplePlans';
import { newPhone } from './phones';

const server = realServer();
const rename = (phone, name) => phone.app.editPlan(setAnswers('plan', { name }));
const loseReply = (call) => call().then(() => Promise.reject(new ApiError('offline')));

async function phoneWith(...names) {
  const phone = await newPhone(server);
  names.forEach((name) => phone.app.createPlan(name));
  return phone;
}

async function signedIn(name = 'Cloud') {
  const [phone, email] = [await phoneWith(name), newEmail()];
  await phone.signIn(email);
  return { phone, email };
}

async function twoPhones() {
  const { phone, email } = await signedIn();
  const other = await phoneWith();
  await other.signIn(email);
  return { phone, other, email };
}

describe('merging', () => {
  test.each([
    ['merge', ['Cloud', 'Device']],
    ['device', ['Device']],
    ['cloud', ['Cloud']],
  ])('%s leaves %j on both phones', async (choice, names) => {
    const { phone, email } = await signedIn();
    const other = await phoneWith('Device');
    await other.signIn(email, choice);
    await phone.sync();
    expect([phone.names(), other.names(), pendingChanges(other.state)]).toEqual([names, names, 0]);
  });

  test('keeping the device wins even over a newer cloud copy of the same plan', async () => {
    const { phone, email } = await signedIn('Old');
    const copy = await newPhone(server, { now: () => 1 });
    copy.app.store.setState({ plans: phone.state.plans });
    rename(phone, 'New');
    phone.app.editPlan(addItem('extra', 'Only in the cloud'));
    phone.app.editPlan(setItemDone(itemId(activePlan(phone.state).id, 'photos'), true));
    await phone.sync();
    await copy.signIn(email, 'device');
    await phone.sync();
    expect([phone.names(), checklistOf(activePlan(phone.state)).remaining.length]).toEqual([['Old'], 9]);
  });

  test('a plan that was only started does not hide a real one', async () => {
    const { email } = await signedIn();
    const other = await phoneWith(null);
    await other.signIn(email);
    expect([other.names(), activePlan(other.state).plan.data.name]).toEqual([['Cloud'], 'Cloud']);
  });

  test('nor does it when the real one arrives later', async () => {
    const { phone, email } = await signedIn(null);
    await (await phoneWith('Real')).signIn(email);
    await phone.sync();
    expect(activePlan(phone.state).plan.data.name).toBe('Real');
  });

  test('nothing syncs before the choice, which outlasts a restart', async () => {
    const { phone, email } = await signedIn();
    const other = await phoneWith('Device');
    await other.begin(email);
    await other.start();
    await other.sync();
    await phone.sync();
    expect([other.state.account.phase, other.names(), phone.names()]).toEqual([
      'choosing',
      ['Device'],
      ['Cloud'],
    ]);
  });

  test('before the choice, neither sign-out nor a deleted account touches the guest’s plans', async () => {
    const { phone, email } = await signedIn();
    const guest = await phoneWith('Device');
    await guest.begin(email);
    await guest.app.cloud().signOut();
    await guest.begin(email);
    await phone.app.cloud().deleteAccount();
    await expect(guest.app.cloud().sync.pullFrom(0)).rejects.toThrow('account_deleted');
    expect([guest.names(), guest.state.account, guest.token]).toEqual([['Device'], null, null]);
  });

  test('a merge may bring more than 50 plans, over many pushes and pages', async () => {
    const { phone, email } = await signedIn();
    const full = await phoneWith();
    sampleStorage(50, 30).forEach(([key, value]) => full.disk.set(key, value));
    await full.start();
    await full.signIn(email);
    await phone.sync();
    expect(phone.names()).toHaveLength(51);
    expect(phone.state.plans).toEqual(full.state.plans);
  });
});

describe('syncing', () => {
  test('a tick and the language reach the other phone, whose untouched seed does not undo the tick', async () => {
    const { phone, other } = await twoPhones();
    phone.app.editPlan(setItemDone(itemId(activePlan(phone.state).id, 'photos'), true));
    phone.app.setLanguage('te');
    await phone.sync();
    rename(other, 'Later');
    await other.sync();
    expect([checklistOf(activePlan(other.state)).remaining.length, languageOf(other.state)]).toEqual([
      8,
      'te',
    ]);
  });

  test('an edit made during a push stays pending', async () => {
    const { phone, other } = await twoPhones();
    rename(phone, 'First');
    phone.onCall = (call, name) => call().finally(() => name === 'push' && rename(phone, 'Second'));
    await phone.sync();
    expect([phone.names(), pendingChanges(phone.state)]).toEqual([['Second'], 1]);
    phone.onCall = null;
    await phone.sync();
    await other.sync();
    expect(other.names()).toEqual(['Second']);
  });

  test.each([{ isOffline: true }, { onCall: loseReply }])(
    'with %o changes stay queued and counted, through a restart',
    async (trouble) => {
      const { phone } = await signedIn();
      Object.assign(phone, trouble);
      rename(phone, 'Offline');
      phone.app.editPlan(addItem(randomUUID(), 'Step'));
      await phone.sync();
      expect(phone.syncStatus().error.code).toBe('offline');
      await phone.restart();
      expect(pendingChanges(phone.state)).toBe(2);
      await Object.assign(phone, { isOffline: false, onCall: null }).sync();
      expect(pendingChanges(phone.state)).toBe(0);
    },
  );

  test('work done after another phone deleted its plan brings the plan back whole', async () => {
    const { phone, email } = await signedIn();
    const later = await newPhone(server, { now: () => Date.now() + 60_000 });
    await later.signIn(email);
    phone.app.deletePlan(activePlan(phone.state).id);
    await phone.sync();
    later.app.editPlan(addItem(randomUUID(), 'Later work'));
    await later.sync();
    await phone.sync();
    expect([phone.names(), checklistOf(activePlan(phone.state)).total]).toEqual([['Cloud'], 10]);
  });

  test('when a plan comes back, a third phone resends the children that only it still has', async () => {
    const { phone, other, email } = await twoPhones();
    const reviver = await newPhone(server, { now: () => Date.now() + 60_000 });
    await reviver.signIn(email);
    other.app.editPlan(addItem(randomUUID(), 'Only here'));
    phone.app.deletePlan(activePlan(phone.state).id);
    rename(reviver, 'Back');
    for (const each of [other, phone, reviver, other, phone]) await each.sync();
    expect([phone.names(), checklistOf(activePlan(phone.state)).total]).toEqual([['Back'], 10]);
  });

  test('the plan that took over from a deleted one stays open when another arrives', async () => {
    const { phone, other } = await twoPhones();
    phone.app.createPlan('Dropped');
    phone.app.deletePlan(activePlan(phone.state).id);
    other.app.createPlan('Arrival');
    await other.sync();
    await phone.sync();
    expect([phone.names(), activePlan(phone.state).plan.data.name]).toEqual([['Arrival', 'Cloud'], 'Cloud']);
  });

  test('a record from a newer app holds up no other', async () => {
    const { phone, other } = await twoPhones();
    phone.app.setLanguage('hi');
    rename(phone, 'Renamed');
    await phone.sync();
    await server.sql(`update records set data = '{"language":"gu"}' where id = 'profile' and user_id = $1`, [
      phone.state.account.id,
    ]);
    await other.sync();
    expect([other.names(), other.syncStatus().error]).toEqual([['Renamed'], null]);
  });

  test('a refused record stays on the phone and blocks no other', async () => {
    const { phone, other } = await twoPhones();
    await server.sql('update users set record_count = 50000 where id = $1', [phone.state.account.id]);
    phone.app.editPlan(addItem(randomUUID(), 'One too many'));
    rename(phone, 'Renamed');
    await phone.sync();
    await other.sync();
    expect([other.names(), checklistOf(activePlan(phone.state)).total, pendingChanges(phone.state)]).toEqual([
      ['Renamed'],
      10,
      1,
    ]);
    expect(phone.syncStatus().refused).toMatchObject([{ reason: 'account_full' }]);
  });

  test('pulled records and their cursor are saved in one write', async () => {
    const { phone, other } = await twoPhones();
    rename(phone, 'Pulled');
    await phone.sync();
    await other.app.persistence.flush();
    other.beforeWrite = jest.fn();
    await other.sync();
    await other.app.persistence.flush();
    expect(other.beforeWrite.mock.calls.map(String)).toEqual([expect.stringMatching(/"Pulled".*"cursor":2/)]);
  });
});

describe('ending a sign-in', () => {
  test('sign-out removes the account’s data, and a late reply brings none back', async () => {
    const { phone } = await signedIn();
    rename(phone, 'Late');
    phone.onCall = (call, name) => call().finally(() => name === 'push' && phone.app.cloud().signOut());
    await phone.sync();
    await phone.restart();
    expect([phone.names(), phone.token, [...phone.disk.values()].join()]).toEqual([
      [],
      null,
      expect.not.stringMatching(/Late|example/),
    ]);
  });

  async function lapsed() {
    const { phone, email } = await signedIn();
    await server.sql('delete from sessions where user_id = $1', [phone.state.account.id]);
    rename(phone, 'Unsynced');
    await phone.sync();
    expect([phone.state.account.phase, phone.names()]).toEqual(['expired', ['Unsynced']]);
    return { phone, email };
  }

  test('after a 401 the same person resumes', async () => {
    const { phone, email } = await lapsed();
    await phone.begin(email);
    await phone.sync();
    expect((await (await server.signIn(email)).pull()).records).toMatchObject([
      { data: { name: 'Unsynced' } },
    ]);
  });

  test('after a 401 another person is asked first, and never receives the data', async () => {
    const { phone, email } = await lapsed();
    const stranger = await server.signIn();
    expect(phone.app.cloud().displacedBy(stranger).email).toBe(email);
    await phone.signIn(stranger.user.email);
    expect([phone.names(), (await stranger.pull()).records]).toEqual([[], []]);
  });

  test('signing in again gives back what a server restored from backup has lost', async () => {
    const { phone, email } = await signedIn('Since the backup');
    const { id } = phone.state.account;
    await server.sql(
      `delete from records where user_id = '${id}'; delete from sessions where user_id = '${id}'; update users set revision = 0 where id = '${id}'`,
    );
    await phone.sync();
    await phone.begin(email);
    await phone.sync();
    expect((await (await server.signIn(email)).pull()).records).toMatchObject([
      { data: { name: 'Since the backup' } },
    ]);
  });

  test('an owner whose account the server has lost keeps their plans', async () => {
    const { phone, email } = await lapsed();
    await server.sql('delete from users where email = $1', [email]);
    await phone.signIn(email);
    expect([phone.names(), pendingChanges(phone.state)]).toEqual([['Unsynced'], 0]);
  });

  test.each([
    ['damaged settings', (phone) => phone.disk.set('bidtayaar:device', '{"vers')],
    ['an unreadable token', (phone) => (phone.token = 'garbled')],
  ])('%s leave the plans with their owner, who is asked to sign in', async (_, damage) => {
    const { phone, email } = await signedIn();
    await phone.app.persistence.flush();
    damage(phone);
    await phone.start();
    await phone.sync();
    expect([phone.state.account, phone.names()]).toMatchObject([{ email, phase: 'expired' }, ['Cloud']]);
  });

  test('the last person’s language does not replace the next one’s', async () => {
    const [next, { phone }] = [await signedIn(), await signedIn()];
    next.phone.app.setLanguage('hi');
    await next.phone.sync();
    phone.app.setLanguage('ta');
    await phone.app.cloud().signOut();
    await phone.signIn(next.email);
    expect(languageOf(phone.state)).toBe('hi');
  });

  test('a deletion whose reply is lost clears nothing, and then wipes both phones at their next call', async () => {
    const { phone, other } = await twoPhones();
    phone.onCall = loseReply;
    await expect(phone.app.cloud().deleteAccount()).rejects.toThrow('offline');
    expect(phone.names()).toEqual(['Cloud']);
    phone.onCall = null;
    for (const each of [phone, other]) {
      await each.sync();
      await each.app.persistence.flush();
      expect([each.disk.size, each.token, each.status.loss]).toEqual([0, null, 'accountDeleted']);
    }
  });

  test('a token that outlived a reinstall is discarded', async () => {
    const { phone } = await signedIn();
    phone.disk.clear();
    await phone.start();
    expect([phone.token, phone.state.account]).toEqual([null, null]);
  });
});

test.each([
  ['a Wi-Fi login page', (response) => response.end('<html>Log in</html>'), 'server_error'],
  ['a server that never answers', () => {}, 'offline'],
])('%s fails the call, which is not retried', async (_, answer, code) => {
  const handler = jest.fn((_request, response) => answer(response));
  const site = createServer(handler).listen(0, '127.0.0.1');
  await once(site, 'listening');
  const api = createApi(`http://127.0.0.1:${site.address().port}`, { isConnected: async () => true });
  await expect(api.deleteAccount('token')).rejects.toMatchObject({ code });
  site.close().closeAllConnections();
  expect(handler).toHaveBeenCalledTimes(1);
});
