import { EFFORT, PRICING, REVENUE } from './phone';

/** Home, the four tools, the checklist and the report: empty, in error and filled. `look` is called at each stop. */
export async function tourCoreScreens(phone, look) {
  const { t } = phone;
  await phone.sees(t('home.start'));
  await look('home-empty');
  await phone.tab('Report');
  await look('report-empty');
  await phone.open('Effort');
  await look('effort-empty');

  await phone.open('Eligibility');
  await phone.sees(t('eligibility.limitsTitle'));
  await look('eligibility-empty');
  await phone.fill({ investment: '2 cr 50', turnover: '-5' });
  await look('eligibility-error');
  await phone.fill({ investment: '2,50,00,001', turnover: '80000000' });
  await look('eligibility-filled');
  await phone.tap('eligibility.addExports');
  await phone.fill({ exports: '1500000' });
  await phone.tap('eligibility.whatCounts');
  await phone.choose('eligibility.offering.make');
  await phone.choose('eligibility.kind.partnership');
  await phone.box('documents.pan.name').click();
  for (const key of ['pan', 'bank', 'gst', 'udyam']) await phone.document(key).getByRole('button').click();
  await phone.tap('extras.title');
  await phone.tap('benefits.show');
  await look('eligibility-open');

  await phone.open('Revenue');
  await look('revenue-examples');
  await phone.fill(REVENUE);
  await phone.tap('common.showWorking');
  await look('revenue-filled');

  await phone.open('Pricing');
  await look('pricing-empty');
  await phone.fill({ unitsMonthly: '1.5', competitorQuote: '0', targetMarginPct: '96' });
  await look('pricing-error');
  await phone.fill({ ...PRICING, competitorQuote: '350', gstRatePct: '18' });
  await phone.tap('common.showWorking');
  await look('pricing-filled');
  await phone.fill({ gstRatePct: '' });

  await phone.open('Effort', EFFORT);
  await phone.tap('common.showWorking');
  await look('effort-filled');

  await phone.tab('Checklist');
  await phone.box('steps.pan').waitFor();
  await look('checklist');
  await phone.addStep('9999 4105 7058');
  await look('checklist-error');
  await phone.input('checklist.newStep').fill('');
  await phone.stepOptions(t('steps.bank'));
  await look('checklist-options');
  await phone.tap('common.delete');
  await look('checklist-undo');
  await phone.tap('checklist.undo');

  await phone.tab('Report');
  await look('report-filled');
  await phone.tap('report.whatsApp');
  await phone.sees(t('report.whatsAppMissing'));
  await look('report-error');
  await phone.tab('Tools');
  await look('tools');
  await phone.tab('Home');
  await look('home-filled');
  await phone.tap('common.continue');
  await look('document');
}

export async function tourOtherScreens(phone, look, email) {
  const { t, page } = phone;
  await phone.openPlans();
  await look('plans');
  await phone.tap('plans.new');
  await phone.tap('common.save');
  await look('plans-error');
  await phone.tap('common.cancel');

  await phone.open('Learn');
  await look('learn');
  await phone.tap('common.next', { screen: t('tools.PortalSteps.title') });
  await look('portal-steps');

  await phone.changeLanguage(phone.language, look);
  await phone.tap('settings.title');
  await look('settings');
  await phone.tap('settings.about');
  await look('about');

  await phone.tab('SaveProgress');
  await look('save-guest');
  await phone.tap('privacy.title');
  await phone.tap('privacy.clear');
  await look('privacy-guest');
  await phone.tap('common.cancel');

  await phone.tab('SaveProgress');
  await phone.tap('help.title');
  await look('help-guest');
  await phone.tap('signIn.title');
  await phone.tap('signIn.send');
  await look('sign-in-error');
  const code = await phone.requestCode(email);
  await phone.enterCode(code === '000000' ? '000001' : '000000');
  await phone.sees(t('errors.code_wrong'));
  await look('code-error');

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/sync?*', (route) => held.then(() => route.continue()));
  await phone.enterCode(code);
  await phone.sees(t('merge.title'));
  await look('merge-busy');
  release();
  await phone.button('merge.merge').waitFor();
  await look('merge');
  await phone.tap('merge.merge');

  await phone.box('help.consent').click();
  await phone.tap('help.submit');
  await phone.sees(t('help.badPhone'));
  await look('help-error');
  await phone.fillHelpForm();
  await phone.tap('help.submit');
  await phone.sees(t('help.submitted'));
  await look('help-sent');

  await phone.tab('SaveProgress');
  await phone.setOnline(false);
  await phone.tap('account.syncNow');
  await phone.sees(t('errors.offline'));
  await look('save-offline');
  await phone.setOnline(true);
  await phone.tap('privacy.title');
  await phone.button('help.withdraw').waitFor();
  await look('privacy');
  await phone.setOnline(false);
  await phone.confirmDeletion();
  await phone.sees(t('privacy.nothingCleared'));
  await look('delete-offline');
  await phone.setOnline(true);
  await phone.tap('common.retry');
  await phone.control('radio', 'English').waitFor();
}
