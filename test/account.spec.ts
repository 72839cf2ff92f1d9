import { query } from '../dev/local/postgres';
import { expect, newEmail, test } from './support/fixtures';
import { photograph } from './support/inspect';

const OFFLINE = "You're offline — try again when connected.";

test.beforeEach(({ phone }) => phone.launch());

test('Google sign-in works end to end against the stand-in', async ({ phone }) => {
  await phone.tab('SaveProgress');
  await phone.tap('account.withGoogle');
  await phone.tap('merge.merge');
  await phone.sees('owner@workspace.example');
  await phone.hasPending(0);
});

test('resend waits 30 seconds, and five wrong codes show the lock', async ({ phone, page }) => {
  await page.clock.install();
  await phone.tab('SaveProgress');
  await phone.tap('account.withEmail');
  const code = await phone.requestCode(newEmail());
  await expect(page.getByRole('button', { name: /^Resend code in \d+ s/ })).toBeDisabled();
  await page.clock.fastForward(31_000);
  await expect(phone.button('signIn.resend')).toBeEnabled();
  for (let count = 0; count < 5; count++) {
    await expect(phone.input('signIn.code', { digits: 6 })).toHaveValue('');
    await phone.enterCode(code === '000000' ? '000001' : '000000');
  }
  await phone.sees('Sign-in is locked for 15 min.');
});

test('the merge dialog counts both sides, comes back after a restart, and confirms a loss', async ({
  phone,
  secondPhone,
}) => {
  const email = newEmail();
  await phone.newPlan('Cloud');
  await phone.signIn(email);
  await secondPhone.launch();
  for (const name of ['One', 'Two']) await secondPhone.newPlan(name);
  await secondPhone.beginSignIn(email);
  await secondPhone.sees('Merging keeps every plan.');
  await secondPhone.restart();
  await expect(secondPhone.page.getByRole('dialog')).toContainText(
    'Plans on this phone2Plans in your account (cloud)1',
  );
  await photograph(secondPhone.page, 'en-merge-both');
  await secondPhone.tap('merge.cloud');
  await secondPhone.sees('2 plans on this phone will be deleted.');
  await secondPhone.tap('merge.cloud');
  expect(await secondPhone.planNames()).toEqual(['Cloud']);
});

test('changes sync by themselves after an edit and on reconnecting, and are counted meanwhile', async ({
  phone,
}) => {
  await phone.signIn(newEmail());
  await phone.newPlan('Chairs');
  await phone.tab('SaveProgress');
  await phone.hasPending(0);

  await phone.setOnline(false);
  await phone.open('Pricing', { unitsMonthly: '5' });
  await phone.open('Effort', { hoursMonthly: '5' });
  await phone.tab('SaveProgress');
  await phone.tap('account.signOut');
  await phone.sees('2 changes have not reached your account.');
  await phone.tap('common.cancel');
  await phone.sees(OFFLINE);
  await phone.hasPending(2);
  await phone.setOnline(true);
  await phone.hasPending(0);

  await phone.tap('account.signOut');
  await phone.sees('You are a guest');
  expect(JSON.stringify(await phone.stored())).not.toMatch(/Chairs|example|keychain/);
});

test('a help draft survives signing in, being offline and a restart; the request can be withdrawn', async ({
  phone,
}) => {
  await phone.tab('SaveProgress');
  await phone.tap('help.title');
  await phone.fillHelpForm();
  await phone.tap('signIn.title');
  await phone.enterCode(await phone.requestCode(newEmail()));
  await phone.tap('merge.merge');
  await phone.setOnline(false);
  await phone.box('help.consent').click();
  await phone.tap('help.submit');
  await phone.sees(OFFLINE);

  await phone.setOnline(true);
  await phone.restart();
  await phone.tab('SaveProgress');
  await phone.tap('help.title');
  await expect(phone.input('help.district')).toHaveValue('Pune');
  await phone.box('help.consent').click();
  await phone.tap('help.submit');
  await phone.sees('Your request was sent.');
  await phone.tab('SaveProgress');
  await phone.tap('privacy.title');
  await phone.tap('help.withdraw');
  await expect(phone.page.getByTestId('help-request')).toContainText('Withdrawn');
});

test('the research toggle moves only once the server confirms, and a failed deletion clears nothing', async ({
  phone,
}) => {
  await phone.newPlan('Chairs');
  await phone.signIn(newEmail());
  await phone.tap('privacy.title');
  await phone.sees('You have not asked for help yet.');
  const toggle = phone.page.getByRole('switch');
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(toggle).toBeChecked();
  await phone.setOnline(false);
  await toggle.click();
  await phone.sees(OFFLINE);
  await expect(toggle).toBeChecked();

  await phone.confirmDeletion();
  await phone.sees('Nothing on this phone was cleared.');
  await expect(phone.button('common.retry')).toBeEnabled();
  expect(JSON.stringify(await phone.stored())).toContain('Chairs');
});

test('when a sign-in lapses the plans stay, and another person must confirm their removal', async ({
  phone,
  backend,
}) => {
  const email = newEmail();
  await phone.newPlan('Chairs');
  await phone.signIn(email);
  await query(
    backend.env.DATABASE_URL,
    'delete from sessions using users where users.id = user_id and email = $1',
    [email],
  );
  await phone.restart();
  await phone.sees(`Sign in again as ${email}`);
  await phone.sees('Chairs');
  await photograph(phone.page, 'en-expired');
  await phone.tab('SaveProgress');
  await phone.tap('account.signOut');
  await phone.sees('We can’t check that your account has all your plans');
  await phone.tap('common.cancel');
  await phone.beginSignIn(newEmail());
  await phone.tap('account.otherOwnerConfirm');
  await phone.tap('merge.merge');
  expect(await phone.planNames()).toEqual([]);
});

test('a tool closes when another phone deletes its plan', async ({ phone, secondPhone }) => {
  const email = newEmail();
  for (const name of ['Kept', 'Dropped']) await phone.newPlan(name);
  await phone.signIn(email);
  await phone.open('Pricing');

  await secondPhone.launch();
  await secondPhone.signIn(email);
  await secondPhone.openPlans();
  await secondPhone.control('button', 'Delete: Dropped').click();
  await secondPhone.tap('common.delete');
  await secondPhone.tab('SaveProgress');
  await secondPhone.hasPending(0);

  await phone.setOnline(true);
  await phone.sees('That plan was deleted on another phone.');
  await phone.sees('Your tools');
});
