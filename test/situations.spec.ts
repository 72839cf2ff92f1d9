import { expect, test } from './support/fixtures';

/** From Home through the eligibility check, as a new owner goes. */
async function describeBusiness(phone, { investment, turnover, exports, sells, kind, holds = [] }) {
  await phone.button('home.start').or(phone.button('common.continue')).click();
  await phone.fill({ investment, turnover });
  if (exports) {
    await phone.tap('eligibility.addExports');
    await phone.fill({ exports });
  }
  if (sells) await phone.choose(`eligibility.offering.${sells}`);
  if (kind) await phone.choose(`eligibility.kind.${kind}`);
  for (const key of holds) await phone.box(`documents.${key}.name`).click();
}

async function goOn(phone, screen, figures = {}) {
  await phone.tap('common.next', { screen });
  await phone.fill(figures);
}

async function guidance(phone, key) {
  await phone.document(key).getByRole('button').click();
  return phone.document(key);
}

test.beforeEach(async ({ guest }) => {
  await guest.sees('Start a plan');
  // Online too, a guest sends nothing.
  await guest.setOnline(true);
});

test('a furniture maker with no GST learns that it pays, and that GST comes next', async ({ guest }) => {
  await describeBusiness(guest, {
    investment: 'Rs. 18 lacs',
    turnover: '55,00,000/-',
    sells: 'make',
    kind: 'proprietor',
    holds: ['pan', 'bank'],
  });
  await expect(guest.document('gst')).toContainText('Do this nextNormally compulsory');
  await guest.sees('You can start. Still advised: GST registration, Udyam registration.');
  await goOn(guest, 'Revenue estimate', {
    cautiousOrderValue: '1.5 lakh',
    cautiousOrdersPerMonth: '.5',
    optimisticOrderValue: '3L',
    optimisticOrdersPerMonth: '1',
  });
  await goOn(guest, 'Pricing & margin', {
    fixedCostMonthly: '10k',
    unitsMonthly: '20',
    variableCostUnit: '2,200',
    targetMarginPct: '25%',
  });
  await goOn(guest, 'Effort vs return', { hoursMonthly: '20', hourlyValue: '300' });
  await expect(guest.result).toContainText(/Worth exploring.*₹1,53,000/);
  await goOn(guest, 'Checklist');
  await guest.sees('7 steps remaining');
  expect(await guest.report()).toContain('*Next steps*\n- Register for GST');

  await guest.tab('Home');
  await guest.tap('common.continue');
  await guest.sees('passes ₹40 lakh');
  await guest.box('documents.gst.name').click();
  await guest.tap('common.back');
  await guest.sees('Register on Udyam');
});

test('a stationery reseller is promised no tender benefits, and is ready without Udyam', async ({
  guest,
}) => {
  await describeBusiness(guest, {
    investment: '50k',
    turnover: '35 lakh',
    sells: 'resell',
    holds: ['pan', 'bank', 'gst'],
  });
  await guest.sees('Resellers usually don’t get the micro and small tender benefits');
  await expect(guest.button('benefits.show')).toHaveCount(0);
  await expect(guest.document('udyam')).toContainText('Optional for you');
  await guest.tap('extras.title');
  await guest.control('button', 'Send to checklist: Get the maker’s authorisation').click();
  const report = await guest.report();
  expect(report).toContain('You are ready to explore. “Ready to explore” never means official approval.');
  expect(report).toContain('- Get the maker’s authorisation');
  expect(report).not.toMatch(/Unlocks benefits|you get the micro/);
});

test('an exporter is Small once exports are taken off', async ({ guest }) => {
  await describeBusiness(guest, {
    investment: '9 cr',
    turnover: '130 cr',
    exports: '195 cr',
    sells: 'make',
    kind: 'company',
  });
  await expect(guest.alerts).toHaveText(/Exports can’t be more than turnover/);
  await guest.fill({ exports: '95 cr' });
  await expect(guest.result).toContainText(/sizeSmall.*Turnover less exports₹35 cr₹65 cr left/);
  await guest.sees('keeps its earlier non-tax benefits for 3 years');
  await guest.sees('Small · You');
  expect(await guest.report()).toMatch(/Exports: ₹95 cr.*Your business size: Small.*1 April 2025/s);
});

test('a housekeeping partnership at ₹30 lakh needs GST, and a PAN of its own', async ({ guest }) => {
  await describeBusiness(guest, {
    investment: '2 lakh',
    turnover: '30 lakh',
    sells: 'services',
    kind: 'partnership',
  });
  await expect(await guidance(guest, 'gst')).toContainText(/Normally compulsory.*passes ₹20 lakh/s);
  await expect(await guidance(guest, 'pan')).toContainText('Your personal PAN won’t do.');
  await expect(await guidance(guest, 'udyam')).toContainText('the Aadhaar of the managing partner');
  await guest.tap('extras.title');
  await guest.sees('such as labour, food or private security');
  expect(await guest.report()).toContain('- GST registration: Normally compulsory');
});

test('a new business with no turnover is Micro, and starts with a PAN', async ({ guest }) => {
  await describeBusiness(guest, { investment: '0', turnover: '0' });
  await expect(guest.document('pan')).toContainText('Do this next');
  await expect(await guidance(guest, 'gst')).toContainText(/Most sellers need it.*₹40 lakh.*₹20 lakh/s);
  expect(await guest.report()).toMatch(
    /Turnover: ₹0\nYour business size: Micro.*You need both a PAN and a bank account/s,
  );
});

test('an accountant keeps five clients apart', async ({ guest }) => {
  const clients = {
    Bakery: ['1 lakh', 'Micro'],
    Foundry: ['3 cr', 'Small'],
    Mill: ['26 cr', 'Medium'],
    Plant: ['126 cr', 'Above MSME limits'],
    Tailor: ['2.5 cr', 'Micro'],
  };
  for (const [name, [investment]] of Object.entries(clients)) {
    await guest.newPlan(name);
    await describeBusiness(guest, { investment, turnover: '1 cr', holds: name === 'Mill' ? ['pan'] : [] });
  }
  await guest.restart();
  expect(await guest.planNames()).toEqual(Object.keys(clients));
  for (const [name, [, size]] of Object.entries(clients)) {
    await guest.openPlans();
    await guest.control('radio', name).click();
    await guest.open('Pricing');
    await guest.sees(name);
    const report = await guest.report();
    expect(report).toMatch(new RegExp(`\n${name}\n.*Your business size: ${size}`, 's'));
    expect(report.includes('- PAN available')).toBe(name !== 'Mill');
  }
});
