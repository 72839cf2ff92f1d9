import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { EFFORT, PRICING } from './support/phone';

for (const [quote, ...findings] of [
  [{}, 'Worth exploring', '₹12,000', 'This uses your target margin.', 'The other 287 must be sold elsewhere'],
  [{ competitorQuote: '350' }, 'Marginal', '-₹42,857', '14.3%', 'No GST was taken out'],
  [
    { competitorQuote: '350', gstRatePct: '18' },
    'Not worth it now',
    '-₹1,90,971',
    '-1.1%',
    '18% GST was taken out',
  ],
]) {
  test(`"${findings[0]}" has the same figures on screen and in the report`, async ({ guest }) => {
    await guest.fillCalculators();
    await guest.open('Pricing', quote);
    await expect(guest.text('The margin is negative')).toHaveCount(quote.gstRatePct ? 1 : 0);
    const report = await guest.report();
    await guest.open('Effort');
    await expect(guest.text('more orders won’t help')).toHaveCount(quote.gstRatePct ? 1 : 0);
    for (const finding of findings) {
      await expect(guest.result).toContainText(finding);
      expect(report).toContain(finding);
    }
  });
}

test('untouched examples and a mistyped quote each give "Incomplete", with the way to mend it', async ({
  guest,
}) => {
  await guest.open('Pricing', PRICING);
  await guest.open('Effort', EFFORT);
  await expect(guest.result).toContainText(/Incomplete.*It holds only examples/);
  await guest.tap('effort.open', { screen: 'Revenue estimate' });
  await guest.tap('revenue.accept');
  await expect(guest.text('Example')).toHaveCount(0);
  await guest.tap('common.back');
  await expect(guest.result).toContainText('Marginal');

  await guest.open('Pricing', { competitorQuote: '35o' });
  await guest.open('Effort');
  await expect(guest.result).toContainText(/Incomplete.*Please correct: Competitor quote/);
});

test('each figure out of range has its own error', async ({ guest }) => {
  await guest.open('Pricing');
  for (const [name, text, error] of [
    ['unitsMonthly', '0', 'Units per month must be more than 0.'],
    ['unitsMonthly', '1.5', 'Enter a whole number, with no point.'],
    ['targetMarginPct', '96', 'This can be at most 95%.'],
    ['fixedCostMonthly', '10001 cr', 'This can be at most ₹10,000 cr.'],
    ['competitorQuote', '0', 'A quote must be more than 0. Leave it blank if you have none.'],
  ]) {
    await guest.fill({ ...PRICING, [name]: text });
    await guest.field(name).blur();
    await expect(guest.alerts).toHaveText(error);
    await expect(guest.result).not.toContainText('₹');
  }
});

test('revenue still computes when cautious exceeds optimistic, with a warning', async ({ guest }) => {
  await guest.open('Revenue', { cautiousOrderValue: '12 lakh', cautiousOrdersPerMonth: '०.२५' });
  await expect(guest.result).toContainText(
    /₹36,00,000.*Your cautious figure is higher.*portal charges apply/,
  );
  await guest.sees('Above ₹10 lakh, you must win a bid');
  await expect(guest.text(/^Example$/)).toHaveCount(2);
});

test('the saved file is the report, without phone numbers or addresses', async ({ guest, page }) => {
  await guest.newPlan('Shop owner@example.com');
  await guest.tab('Checklist');
  await guest.addStep('Call CA on +91 98765 43210');
  const report = await guest.report();
  expect(report).toMatch(/Shop \[hidden\].*Call CA on \[hidden\]/s);
  expect(report).not.toMatch(/@|98765/);
  const [download] = await Promise.all([page.waitForEvent('download'), guest.tap('report.saveFile')]);
  expect(await readFile(await download.path(), 'utf8')).toBe(report);
});
