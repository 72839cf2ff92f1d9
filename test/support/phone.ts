import { expect } from '@playwright/test';
import { createI18n } from '../../app/src/i18n/instance';
import { LANGUAGE_PACKS } from '../../app/src/i18n/languages';

export const REVENUE = {
  cautiousOrderValue: '40,000',
  cautiousOrdersPerMonth: '2',
  optimisticOrderValue: '80,000',
  optimisticOrdersPerMonth: '5',
};
export const PRICING = {
  fixedCostMonthly: '50,000',
  unitsMonthly: '500',
  variableCostUnit: '200',
  targetMarginPct: '20',
};
export const EFFORT = { hoursMonthly: '30', hourlyValue: '500' };

/** The app as its owner handles it. Controls are found by role and by the text that a key stands for. */
export class Phone {
  constructor(page, site, backend) {
    Object.assign(this, { page, site, backend });
    this.speak('en');
  }

  speak(language) {
    this.language = language;
    this.t = createI18n(language).t;
  }

  async launch(language = 'en') {
    await this.page.goto(this.site.url);
    await this.pickLanguage(language);
  }

  async pickLanguage(language) {
    await this.control('radio', LANGUAGE_PACKS[language].name).click();
    this.speak(language);
  }

  restart() {
    return this.page.reload();
  }

  /** As on a phone: the app is told, and its own files still load. */
  async setOnline(isOnline) {
    await this.page.evaluate((online) => {
      sessionStorage.setItem('offline', online ? '' : 'yes');
      dispatchEvent(new Event(online ? 'online' : 'offline'));
    }, isOnline);
  }

  control(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  button(key, values) {
    return this.control('button', this.t(key, values));
  }

  tap(key, values) {
    return this.button(key, values).click();
  }

  box(key) {
    return this.control('checkbox', this.t(key));
  }

  choose(key) {
    return this.control('radio', this.t(key)).click();
  }

  input(key, values) {
    return this.control('textbox', this.t(key, values));
  }

  field(name) {
    return this.input(`fields.${name}.label`);
  }

  /** Text on the screen in front, and not on a tab behind it. */
  text(words) {
    return this.page
      .getByText(words)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  sees(words) {
    return expect(this.text(words).first()).toBeVisible();
  }

  get result() {
    return this.page.getByTestId('result').filter({ visible: true });
  }

  get alerts() {
    return this.page.getByRole('alert');
  }

  document(key) {
    return this.page.getByTestId(`document-${key}`);
  }

  async tab(name) {
    const tab = this.control('tab', this.t(`tabs.${name}`));
    await tab.or(this.button('common.back')).first().waitFor();
    while (!(await tab.isVisible())) await this.tap('common.back');
    await tab.click();
  }

  async open(tool, figures = {}) {
    await this.tab('Tools');
    await this.page.getByRole('button', { name: `${this.t(`tools.${tool}.title`)},` }).click();
    await this.fill(figures);
  }

  async fill(figures) {
    for (const [name, text] of Object.entries(figures)) await this.field(name).fill(text);
  }

  async fillCalculators() {
    await this.open('Revenue', REVENUE);
    await this.open('Pricing', PRICING);
    await this.open('Effort', EFFORT);
  }

  async addStep(title) {
    await this.input('checklist.newStep').fill(title);
    await this.tap('checklist.add');
  }

  stepOptions(title) {
    return this.control('button', `${this.t('checklist.options')}: ${title}`).click();
  }

  /** The rows that are drawn, from the top. The list recycles them, so their order in the page says nothing. */
  steps() {
    return this.page
      .getByTestId('step')
      .getByRole('checkbox')
      .evaluateAll((boxes) =>
        boxes
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((box) => ({ title: box.ariaLabel, done: box.ariaChecked === 'true' })),
      );
  }

  scrollSteps(distance) {
    return this.page
      .getByTestId('step')
      .first()
      .evaluate((row, by) => {
        let list = row;
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
        list.scrollTop += by;
      }, distance);
  }

  async openPlans() {
    await this.tab('Home');
    await this.page.getByRole('button', { name: this.t('plans.switch') }).click();
  }

  async newPlan(name) {
    await this.openPlans();
    await this.tap('plans.new');
    await this.input('plans.name').fill(name);
    await this.tap('common.save');
  }

  async planNames() {
    await this.openPlans();
    await this.sees(this.t('plans.intro'));
    return this.page.getByRole('radio').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  }

  async changeLanguage(language, look) {
    await this.tab('Home');
    await this.tap('settings.title');
    await this.page.getByRole('button', { name: this.t('language.title') }).click();
    await look?.('language');
    await this.pickLanguage(language);
    await this.sees(this.t('home.yourTools'));
  }

  async report() {
    await this.tab('Report');
    await this.tap('report.copy');
    await this.sees(this.t('report.copied'));
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** What is on the device once the app has been left, which makes it write. */
  async stored() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async requestCode(email) {
    await this.input('signIn.email').fill(email);
    await this.tap('signIn.send');
    await this.input('signIn.code', { digits: 6 }).waitFor();
    return this.backend.mails
      .findLast(({ to }) => to[0] === email.trim().toLowerCase())
      .text.match(/\d{6}/)[0];
  }

  async enterCode(code) {
    await this.input('signIn.code', { digits: 6 }).fill(code);
    await this.tap('signIn.verify');
  }

  async beginSignIn(email) {
    await this.tab('SaveProgress');
    await this.tap('account.withEmail');
    await this.enterCode(await this.requestCode(email));
  }

  async signIn(email) {
    await this.beginSignIn(email);
    await this.tap('merge.merge');
    await this.hasPending(0);
  }

  hasPending(count) {
    return expect(this.page.getByTestId('sync-state')).toHaveText(
      new RegExp(`${this.t('account.pending')}${count}$`),
    );
  }

  async fillHelpForm() {
    await this.input('help.name').fill('Sample Owner');
    await this.input('help.phone').fill('98765 43210');
    await this.input('help.district').fill('Pune');
  }

  async confirmDeletion() {
    const word = this.t('privacy.deleteWord');
    await this.tap('privacy.delete');
    await expect(this.button('privacy.deleteConfirm')).toBeDisabled();
    await this.input('privacy.deletePrompt', { word }).fill(`${word.toLowerCase()} `);
    await this.tap('privacy.deleteConfirm');
  }
}
