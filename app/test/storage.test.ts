import {
  addItem,
  checklistOf,
  deleteItem,
  editedRecords,
  itemId,
  MAX_ITEMS,
  MAX_PLANS,
  setAnswers,
} from '@bidtayaar/core';
import { randomUUID } from 'node:crypto';
import { APP_VERSION } from '../src/config/identity';
import { activePlan, livePlans, pendingChanges } from '../src/store/state';
import version1 from './formats/version1.json';
import { memoryDevice } from './support/device';

jest.useFakeTimers();

const [PLAN_KEY, DEVICE_KEY] = Object.keys(version1);
const fail = () => Promise.reject(new Error('Storage failed'));
const names = (device) => livePlans(device.state.plans).map((plan) => plan.plan.data.name);

function storedDevice(changes = {}) {
  const device = memoryDevice();
  for (const [key, value] of Object.entries({ ...version1, ...changes }))
    device.disk.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  return device;
}

test('format version 1 opens whole', async () => {
  const device = storedDevice();
  await device.start();
  const { account, helpDraft, activePlanId, records } = version1[DEVICE_KEY];
  expect(device.status).toEqual({ phase: 'ready', notSaved: false, loss: null });
  expect(device.state).toMatchObject({
    account: { ...account, cursor: expect.any(Number) },
    helpDraft,
    activePlanId,
    profile: records[0],
  });
  expect(editedRecords(activePlan(device.state))).toEqual(version1[PLAN_KEY].records);
  expect(pendingChanges(device.state)).toBe(9);
});

test.each([
  [APP_VERSION, 7],
  ['0.0.1', 0],
])('stored by version %s, the sync cursor opens as %d', async (appVersion, cursor) => {
  const device = storedDevice({ [DEVICE_KEY]: { ...version1[DEVICE_KEY], appVersion } });
  await device.start();
  expect(device.state.account.cursor).toBe(cursor);
});

test('nothing is written while a slow read is under way', async () => {
  const device = storedDevice();
  device.beforeWrite = jest.fn();
  device.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 60_000));
  const starting = device.start();
  device.app.choosePlan('any');
  await device.app.persistence.flush();
  await jest.advanceTimersByTimeAsync(61_000);
  await starting;
  expect([device.beforeWrite.mock.calls, names(device)]).toEqual([[], ['दुकान']]);
});

test('a failed read changes nothing, and a retry opens the plans', async () => {
  const device = Object.assign(storedDevice(), { beforeRead: fail, token: 'kept' });
  await device.start();
  expect([device.status.phase, device.disk, device.token]).toEqual([
    'readFailed',
    storedDevice().disk,
    'kept',
  ]);
  device.beforeRead = null;
  await device.app.persistence.load();
  expect(names(device)).toEqual(['दुकान']);
});

test('a value from a newer format is not overwritten', async () => {
  const newer = { [PLAN_KEY]: { version: 2, shape: 'unknown' } };
  const device = storedDevice(newer);
  await device.start();
  device.app.setLanguage('en');
  await device.app.persistence.flush();
  expect([device.status.phase, device.disk]).toEqual(['newerFormat', storedDevice(newer).disk]);
});

test.each([
  ['one bad record', PLAN_KEY, JSON.stringify(version1[PLAN_KEY]).replace('"Get DSC"', '7'), ['दुकान']],
  [
    'a bad plan record over good children',
    PLAN_KEY,
    JSON.stringify(version1[PLAN_KEY]).replace('"make"', '7'),
    [null],
  ],
  ['a cut-off plan', PLAN_KEY, '{"version":1,"reco', []],
  ['cut-off settings', DEVICE_KEY, 'null', ['दुकान']],
])('%s is set aside whole, the rest is kept, and the owner is told once', async (_, key, text, kept) => {
  const device = storedDevice({ [key]: text });
  await device.start();
  expect([device.status.loss, device.state.account?.cursor ?? 0]).toEqual(['damaged', 0]);
  await device.restart();
  expect([device.status.loss, names(device)]).toEqual([null, kept]);
  expect([...device.disk].filter(([name]) => name.includes('damaged')).map(([, value]) => value)).toEqual([
    text,
  ]);

  await device.app.persistence.wipe();
  await device.app.persistence.flush();
  expect(device.disk.size).toBe(0);
});

test('a failed write shows, and the next one saves both edits', async () => {
  const device = memoryDevice();
  await device.start();
  device.beforeWrite = fail;
  device.app.createPlan('First');
  await jest.advanceTimersByTimeAsync(200);
  expect(device.status.notSaved).toBe(true);
  device.beforeWrite = null;
  device.app.createPlan('Second');
  await jest.advanceTimersByTimeAsync(200);
  expect(device.status.notSaved).toBe(false);
  await device.start();
  expect(names(device)).toEqual(['First', 'Second']);
});

test('an edit writes only its own plan, and a guest’s deletions leave nothing behind', async () => {
  const device = memoryDevice();
  const app = await device.start();
  ['First', 'Second'].forEach(app.createPlan);
  await app.persistence.flush();
  const { id } = activePlan(device.state);
  device.beforeWrite = jest.fn();
  [setAnswers('plan', { turnover: 5 }), addItem('own', 'Step'), deleteItem(itemId(id, 'own'))].forEach(
    (edit) => app.editPlan(edit),
  );
  await app.persistence.flush();
  expect(device.beforeWrite.mock.calls).toEqual([
    [[[`bidtayaar:plan:${id}`, expect.not.stringContaining(':own')]]],
  ]);
  app.deletePlan(id);
  await app.persistence.flush();
  expect(device.disk.has(`bidtayaar:plan:${id}`)).toBe(false);
});

test('fifty of the largest plan, all waiting to sync, fit Android’s 6 MB', async () => {
  const device = storedDevice();
  const app = await device.start();
  while (checklistOf(activePlan(device.state)).items.length < MAX_ITEMS)
    app.editPlan(addItem(randomUUID(), '😀'.repeat(120)));
  await app.persistence.flush();
  expect(Buffer.byteLength(device.disk.get(PLAN_KEY)) * MAX_PLANS).toBeLessThan(4e6);
});
