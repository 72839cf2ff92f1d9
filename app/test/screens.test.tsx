import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import * as calculatorWording from '../src/wording/calculators';
import { expectResult, launch, press, restart, settle, start, type } from './support/phoneApp';

const [[netInfoSettings]] = NetInfo.configure.mock.calls;

test('the entry turns the reachability probe off', () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('checks 1 to 3: Micro, Medium and Above MSME limits', async () => {
  await launch();
  await press('tab', 'Tools');
  await press('button', /^Eligibility,/);
  await type({ Investment: '2 cr', Turnover: '8 cr' });
  expectResult('Your business sizeMicro');
  await type({ Investment: '30 cr', Turnover: '50 cr' });
  expectResult('Your business sizeMedium');
  await type({ Investment: '130 cr', Turnover: '' });
  expectResult('Your business sizeAbove MSME limits');
});

test('checks 4 and 5: revenue and pricing, and the verdict that follows', async () => {
  await launch();
  await press('button', /^Revenue estimate,/);
  await type({
    'Cautious order value': '40,000',
    'Cautious orders per month': '2',
    'Optimistic order value': '80,000',
    'Optimistic orders per month': '5',
  });
  expectResult('₹9.6 L to ₹48 L');
  await press('button', 'Next: Pricing & margin');
  await type({
    'Fixed costs per month': '50,000',
    'Units per month': '500',
    'Variable cost per unit': '200',
    'Target margin': '20',
    'Competitor quote': '350',
  });
  expectResult('Target price₹375', 'Cost per unit₹300', 'Margin at the quote14.3%');
  await press('button', 'Next: Effort vs return');
  await type({ 'Hours per month': '30', 'Hourly value of your time': '500' });
  expectResult('Marginal', '-₹42,857');
});

test('check 6: a custom step stays ticked after a restart', async () => {
  await launch();
  await press('tab', 'Checklist');
  await type({ 'New step': 'Get DSC' });
  await press('button', 'Add');
  expect(screen.getByText('10 steps remaining')).toBeVisible();
  await press('checkbox', 'Get DSC');
  await restart();
  await press('tab', 'Checklist');
  expect(screen.getByRole('checkbox', { name: 'Get DSC' })).toBeChecked();
  expect(screen.getByText('9 steps remaining')).toBeVisible();
});

test('a screen reader can reorder from the row itself', async () => {
  await launch();
  await press('tab', 'Checklist');
  fireEvent(screen.getByRole('checkbox', { name: 'PAN available' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'down' },
  });
  await settle();
  await press('tab', 'Report');
  expect(screen.getByText(/- Current bank account - PAN available - GST/)).toBeVisible();
});

test('the picker preselects the phone’s language', async () => {
  getLocales.mockReturnValue([{ languageCode: 'kn' }, { languageCode: 'ta' }]);
  await start();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  expect(screen.getByRole('radio', { name: 'தமிழ்' })).toBeChecked();
});

test('a screen that throws shows a way back and loses nothing', async () => {
  await launch();
  await press('button', /^Revenue estimate,/);
  const faults = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(calculatorWording, 'revenueFindings').mockImplementation(() => {
      throw new Error('A fault in a screen');
    }),
  ];
  await type({ 'Cautious order value': '1 lakh' });
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();
  faults.forEach((fault) => fault.mockRestore());
  await press('button', 'Go to Home');
  expect(screen.getByText('₹12 L to ₹18 L')).toBeVisible();
});

test.each([
  ['Home', [/^Learn,/], 'Common pitfalls'],
  ['Home', ['Settings', 'About BidTayaar'], 'What is stored where'],
  ['Home', [/^Change plan/, 'New plan'], 'Plan name'],
  ['Save progress', ['Sign in with email'], 'Email address'],
  ['Save progress', ['Help request'], 'Language for the reply'],
])('from %s, %p opens', async (tab, buttons, text) => {
  await launch();
  await press('tab', tab);
  for (const name of buttons) await press('button', name);
  expect(screen.getByText(text)).toBeVisible();
});
