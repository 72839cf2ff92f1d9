import { expect, test } from './support/fixtures';
import { expectAccessible, photograph } from './support/inspect';

function breakStorage(method) {
  const working = Storage.prototype[method];
  Storage.prototype[method] = function (key, value) {
    if (key.startsWith('bidtayaar:') && !globalThis.isMended) throw new Error('Storage failed');
    return working.call(this, key, value);
  };
}
const mendStorage = () => (globalThis.isMended = true);

test('a failed write says "not saved" until a retry works', async ({ guest, page }) => {
  await page.evaluate(breakStorage, 'setItem');
  await guest.newPlan('Chairs');
  await guest.sees('Your latest changes are not saved.');
  await photograph(page, 'en-not-saved');
  await page.evaluate(mendStorage);
  await guest.tap('common.retry');
  await expect(guest.alerts).toHaveCount(0);
  await guest.restart();
  await guest.sees('Chairs');
});

test('a failed read offers a retry', async ({ guest, page }) => {
  await guest.newPlan('Chairs');
  await page.addInitScript(breakStorage, 'getItem');
  await guest.restart();
  await guest.sees('Your saved plans could not be opened');
  await expectAccessible(page, 'read-failed');
  await photograph(page, 'en-read-failed');
  await page.evaluate(mendStorage);
  await guest.tap('common.retry');
  await guest.sees('Chairs');
});

test('damage is reported, and "Clear device data" removes even what was set aside', async ({
  guest,
  page,
}) => {
  await guest.newPlan('Chairs');
  await page.evaluate(() =>
    localStorage.setItem(`bidtayaar:plan:${crypto.randomUUID()}`, '{"version":1,"rec'),
  );
  await guest.restart();
  await guest.sees('Some saved data was damaged.');
  await guest.sees('Chairs');
  await guest.tap('common.ok');

  await guest.tab('SaveProgress');
  for (const key of ['privacy.title', 'privacy.clear', 'privacy.clearConfirm']) await guest.tap(key);
  await guest.sees('Choose your language');
  expect(await guest.stored()).toEqual({});
});
