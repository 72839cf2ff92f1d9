import { expect, test } from './support/fixtures';

test('an error waits until the field is left, names its cause, and takes the result away', async ({
  guest,
}) => {
  await guest.open('Eligibility');
  await expect(guest.result).toContainText('Still needed: Investment, Turnover');
  await guest.fill({ turnover: '8 cr' });
  for (const key of '2 cr 50') {
    await guest.field('investment').pressSequentially(key);
    await expect(guest.alerts.or(guest.text('Please correct'))).toHaveCount(0);
  }
  await guest.field('investment').blur();
  await expect(guest.alerts).toHaveText(/The last number has no unit/);
  await expect(guest.result).toHaveText('Your business sizePlease correct: Investment');
  await guest.fill({ investment: '-5' });
  await expect(guest.alerts).toHaveText(/can’t be negative/);
  await guest.fill({ investment: '' });
  await expect(guest.alerts).toHaveText('Enter a figure here.');
});

test('a compound amount can be typed with the keypad and chips alone', async ({ guest, page }) => {
  await guest.open('Eligibility', { investment: '2' });
  await guest.tap('amount.chip.lakh');
  await guest.tap('amount.chip.crore');
  await page.keyboard.type('50');
  await guest.tap('amount.chip.lakh');
  await guest.sees('₹2,50,00,000 · 2.5 crore');
  await expect(guest.field('investment')).toHaveValue('2 crore 50 lakh ');
});

test('answers, a mistyped one included, survive a restart', async ({ guest }) => {
  await guest.open('Eligibility', { investment: '0', turnover: '0' });
  await expect(guest.result).toContainText('Both figures are within the Micro limits.');
  await guest.choose('eligibility.offering.services');
  await guest.box('documents.pan.name').click();
  await guest.tap('eligibility.addExports');
  await guest.fill({ exports: '5 lkah' });
  await guest.restart();
  expect(await guest.report()).toContain('*Eligibility*\nNot yet calculated');
  await guest.open('Eligibility');
  await expect(guest.field('exports')).toHaveValue('5 lkah');
  await expect(guest.alerts).toHaveText(/can’t be read/);
  await expect(guest.control('radio', 'Services')).toBeChecked();
  await expect(guest.document('bank')).toContainText('Do this next');
});

test('a firm above the limits is not told to get Udyam', async ({ guest }) => {
  await guest.open('Eligibility', { investment: '130 cr' });
  await expect(guest.document('udyam')).toHaveText('Udyam registrationNot applicable above the MSME limits');
  const report = await guest.report();
  expect(report).toContain('8 steps remaining');
  expect(report).not.toMatch(/Udyam registration|Register on Udyam/);
});

test('with the keyboard open, the field in use and the way to the result stay in sight', async ({
  guest,
  page,
}) => {
  await guest.open('Eligibility', { investment: '2 cr' });
  await guest.field('turnover').click();
  await page.setViewportSize({ width: 360, height: 360 });
  await page.keyboard.type('8 cr');
  const strip = guest.control('button', 'See result: Micro');
  const clearance = async () => {
    const chip = await guest.button('amount.chip.crore').boundingBox();
    return (await strip.boundingBox()).y - chip.y - chip.height;
  };
  await expect.poll(clearance).toBeGreaterThanOrEqual(0);
  await expect(guest.field('turnover')).toBeInViewport({ ratio: 1 });
  await strip.click();
  await expect(guest.result.getByText('Micro', { exact: true })).toBeInViewport();
});
