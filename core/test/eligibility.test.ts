import {
  answersOf,
  assessEligibility,
  checklistOf,
  classify,
  extrasFor,
  parseAmount,
  setAnswers,
} from '../src';
import { crore, lakh, planWith } from './support';

const assess = (answers) => assessEligibility(answersOf(planWith(setAnswers('plan', answers))).plan);
const category = (investment, turnover, exports = null) =>
  classify({ investment, turnover, exports }).category;
const held = (...keys) =>
  Object.fromEntries(['pan', 'bank', 'gst', 'udyam'].map((key) => [key, keys.includes(key)]));
const MICRO = { investment: lakh(5), turnover: lakh(10) };

test.each([
  [2.5, 10, 'micro', 'small'],
  [25, 100, 'small', 'medium'],
  [125, 500, 'medium', 'above'],
])('%d cr and %d cr is %s, and one rupee more of either is %s', (investment, turnover, on, over) => {
  expect(category(crore(investment), crore(turnover))).toBe(on);
  expect(category(crore(investment) + 100, 0)).toBe(over);
  expect(category(0, crore(turnover) + 100)).toBe(over);
});

test('zero is an answer, and blank is not', () => {
  expect([category(0, 0), category(0, null), category(null, 0), category(null, null)]).toEqual([
    'micro',
    'none',
    'none',
    'none',
  ]);
});

test('one figure above the limits settles it', () => {
  expect([category(crore(130), null), category(null, crore(501))]).toEqual(['above', 'above']);
  expect(category(null, crore(501), crore(2))).toBe('none');
});

test('exports come off turnover exactly, and may not exceed it', () => {
  expect(category(crore(9), crore(130), crore(95))).toBe('small');
  expect(category(0, parseAmount('16.1 cr').paise, parseAmount('6.1 cr').paise)).toBe('micro');
  expect(assess({ ...MICRO, exports: lakh(11) })).toMatchObject({
    category: 'none',
    exportsExceedTurnover: true,
  });
});

test('says which figure decided', () => {
  expect(classify({ investment: crore(30), turnover: crore(50), exports: null })).toMatchObject({
    category: 'medium',
    decidedBy: ['investment'],
  });
});

test.each(['turnover', 'exports'])('unreadable %s takes any result away', (name) => {
  const result = assess({ investment: crore(130), turnover: 0, [name]: { unreadable: '2 c' } });
  expect(result).toMatchObject({ category: 'none', gaps: [{ name, cause: 'invalid' }] });
});

test.each([
  ['services', lakh(30), 'compulsory'],
  ['services', lakh(20), 'mostSellers'],
  ['works', lakh(20) + 100, 'compulsory'],
  ['make', lakh(40), 'mostSellers'],
  ['resell', lakh(40) + 100, 'compulsory'],
  [null, lakh(30), 'mostSellers'],
  [null, lakh(41), 'compulsory'],
])('GST for %s at %d paise, all of it exports, is %s', (offering, turnover, need) => {
  expect(assess({ investment: 0, turnover, exports: turnover, offering }).needs.gst).toBe(need);
});

test.each([
  [{ ...MICRO, offering: 'make' }, 'yes', 'unlocksBenefits'],
  [{ ...MICRO, offering: 'resell' }, 'resell', 'optional'],
  [{ ...MICRO, offering: 'works' }, 'works', 'optional'],
  [MICRO, 'ifOwnWork', 'mayUnlockBenefits'],
  [{ investment: crore(30), turnover: 0, offering: 'make' }, 'medium', 'optional'],
  [{ investment: crore(130), offering: 'make' }, 'above', 'notApplicable'],
])('benefits and Udyam for %j', (answers, benefits, udyam) => {
  expect(assess(answers)).toMatchObject({ benefits, needs: { udyam } });
});

test('above the limits, Udyam is counted nowhere', () => {
  expect(assess({ investment: crore(130) }).missing).toEqual(['pan', 'bank', 'gst']);
  expect(checklistOf(planWith(setAnswers('plan', { investment: crore(130) }))).total).toBe(8);
});

test.each([
  [{ ...MICRO, docsHeld: held('pan', 'gst', 'udyam') }, 'basicsMissing'],
  [{ ...MICRO, docsHeld: held('pan', 'bank', 'gst') }, 'canStart'],
  [{ docsHeld: held('pan', 'bank', 'gst', 'udyam') }, 'canStart'],
  [{ ...MICRO, docsHeld: held('pan', 'bank', 'gst', 'udyam') }, 'readyToExplore'],
  [{ ...MICRO, offering: 'resell', docsHeld: held('pan', 'bank', 'gst') }, 'readyToExplore'],
])('readiness %#', (answers, readiness) => expect(assess(answers).readiness).toBe(readiness));

test('extras follow the two answers', () => {
  const everyone = ['aadhaarMobile', 'sameName', 'taxReturns', 'digitalSignature'];
  expect(extrasFor(null, null)).toEqual(everyone);
  expect(extrasFor('resell', 'company')).toEqual(['makerAuthorisation', 'rightPerson', 'cin', ...everyone]);
});
