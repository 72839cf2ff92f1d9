import { expect, newEmail, test } from './support/fixtures';
import { englishIn, expectWording } from './support/inspect';
import { PRICING, REVENUE } from './support/phone';

const expectCategory = (phone, name) =>
  expect(phone.result.getByText(name, { exact: true })).toBeInViewport({ ratio: 1 });

test('check 1: 2 cr and 8 cr is Micro, on a fresh install with no network', async ({ guest }) => {
  await guest.open('Eligibility', { investment: '2 cr', turnover: '8 cr' });
  await expectCategory(guest, 'Micro');
  expect(await guest.page.evaluate(() => navigator.onLine)).toBe(false);
});

test('check 2: 30 cr and 50 cr is Medium', async ({ guest }) => {
  await guest.open('Eligibility', { investment: '30 cr', turnover: '50 cr' });
  await expectCategory(guest, 'Medium');
  await expect(guest.result).toContainText('Investment of ₹30 cr is above the Small limit of ₹25 cr.');
});

test('check 3: 130 cr of investment is Above MSME limits', async ({ guest }) => {
  await guest.open('Eligibility', { investment: '130 cr' });
  await expectCategory(guest, 'Above MSME limits');
});

test('check 4: cost is 300, target price 375, and the margin at a quote of 350 is 14.3%', async ({
  guest,
}) => {
  await guest.open('Pricing', PRICING);
  await expect(guest.result).toContainText(/Target price₹375.*Cost per unit₹300/);
  await guest.fill({ competitorQuote: '350' });
  await expect(guest.result).toContainText('Margin at the quote14.3%');
});

test('check 5: revenue is ₹9.6 L and ₹48 L', async ({ guest }) => {
  await guest.open('Revenue', REVENUE);
  await expect(guest.result).toContainText('₹9.6 L to ₹48 L');
  await expect(guest.control('img', 'Bar chart. Cautious: ₹9,60,000. Optimistic: ₹48,00,000.')).toBeVisible();
});

test('check 6: a custom item stays ticked after a restart, and the count has dropped by 1', async ({
  guest,
}) => {
  await guest.tab('Checklist');
  await guest.sees('0 items — add your first step');
  await guest.addStep('Get DSC');
  await guest.sees('10 steps remaining');
  await expect(guest.control('checkbox', 'Get DSC')).toBeInViewport();
  await guest.control('checkbox', 'Get DSC').click();
  await guest.restart();
  await guest.tab('Checklist');
  await guest.sees('9 steps remaining');
  await guest.scrollSteps(1000);
  await expect(guest.control('checkbox', 'Get DSC')).toBeChecked();
});

test('check 7: unfilled Revenue is "Not yet calculated", the disclaimer is last, and Copy works', async ({
  guest,
}) => {
  await guest.open('Revenue');
  await guest.open('Pricing', PRICING);
  const copied = await guest.report();
  const preview = await guest.page.getByTestId('report').innerText();
  expect(preview).toContain('Revenue estimate\nNot yet calculated');
  expect(preview.split('\n').at(-1)).toBe(guest.t('app.disclaimer'));
  expect(copied.replaceAll('*', '').replaceAll('\n\n', '\n')).toBe(preview);
});

test('check 8: without WhatsApp, a message appears and the share sheet opens', async ({ guest }) => {
  const shared = [];
  guest.page.on('dialog', (sheet) => {
    shared.push(sheet.message());
    return sheet.dismiss();
  });
  const report = await guest.report();
  await guest.tap('report.whatsApp');
  await guest.sees('WhatsApp is not installed');
  await expect.poll(() => shared).toEqual([report]);
});

test('check 9: a merged guest plan is restored after a reinstall', async ({ phone, secondPhone }) => {
  const email = newEmail();
  await phone.launch();
  await phone.open('Eligibility', { investment: '2 cr', turnover: '8 cr' });
  await phone.signIn(email);

  await secondPhone.launch();
  await secondPhone.signIn(` ${email.toUpperCase()}`);
  await secondPhone.open('Eligibility');
  await expect(secondPhone.field('turnover')).toHaveValue('8 crore');
  await expectCategory(secondPhone, 'Micro');
});

test('check 10: a help request needs the consent tick, and is then listed as submitted', async ({
  phone,
  backend,
}) => {
  await phone.launch();
  await phone.signIn(newEmail());
  await phone.tap('help.title');
  await phone.fillHelpForm();
  await expect(phone.button('help.submit')).toBeDisabled();
  await phone.box('help.consent').click();
  await phone.tap('help.submit');
  const row = phone.page.getByTestId('help-request');
  await expect(row).toContainText('Submitted');
  const [reference] = (await row.innerText()).match(/BT-\w+/);
  await expect
    .poll(() => backend.mails.find(({ subject }) => subject.includes(reference))?.text)
    .toContain('+919876543210');
});

test('check 11: deleting the account returns to the language picker, and signing in again shows no plans', async ({
  phone,
}) => {
  const email = newEmail();
  await phone.launch();
  await phone.newPlan('Chairs');
  await phone.signIn(email);
  await phone.tap('privacy.title');
  await phone.confirmDeletion();
  await phone.sees('Choose your language');
  expect(await phone.stored()).toEqual({});

  await phone.pickLanguage('en');
  await phone.signIn(email);
  expect(await phone.planNames()).toEqual([]);
});

test('check 12: after switching to Hindi, screens, calculator labels and the report are in Hindi', async ({
  guest,
  page,
}) => {
  await guest.open('Eligibility', { investment: '2 cr', turnover: '8 cr' });
  await guest.fillCalculators();
  await guest.tab('Checklist');
  await guest.changeLanguage('hi');
  for (const tool of ['Eligibility', 'Revenue', 'Pricing', 'Effort', 'Learn', 'PortalSteps']) {
    await guest.open(tool);
    await expectWording(page, 'hi', tool);
  }
  for (const tab of ['Home', 'Checklist', 'SaveProgress']) {
    await guest.tab(tab);
    await expectWording(page, 'hi', tab);
  }
  const report = await guest.report();
  expect(report).toMatch(/सूक्ष्म \(Micro\).*₹9\.6 लाख/s);
  expect(englishIn(report)).toEqual([]);
});
