import * as fc from 'fast-check';
import {
  exact,
  figureText,
  formatNumber,
  formatPercent,
  formatRupees,
  formatWholeRupees,
  parseAmount,
  readFigure,
  shortAmount,
  withUnitWord,
} from '../src';
import cases from './cases/amounts.json';
import { crore, lakh, rupees, seeded } from './support';

const read = (text) => {
  const reading = parseAmount(text);
  return reading.ok ? reading.paise / 100 : null;
};

test.each(cases)('"$text" is $rupees', ({ text, rupees: expected, optional }) => {
  expect(optional ? [expected, null] : [expected]).toContain(read(text));
});

const UNIT_WORDS = {
  1e3: 'k thousand हज़ार हजार हज़ार হাজার ஆயிரம் వెయ్యి వేయి వేలు వేల',
  1e5: 'l lakh lakhs lac lacs lkh lkhs lakh(s) लाख लक्ष লাখ লক্ষ லட்சம் இலட்சம் லட்சத்து లక్ష లక్షలు లక్షల లక్షా',
  1e7: 'cr crs crore crores crore(s) करोड़ करोड कोटी কোটি கோடி கோடியே కోటి కోట్లు కోట్ల',
};

test.each(Object.entries(UNIT_WORDS))(
  'every word for %s, in any case, spacing and Unicode form',
  (size, words) => {
    for (const word of words.split(' ')) {
      for (const form of [word, word.toUpperCase(), word.normalize('NFC'), word.normalize('NFD')]) {
        for (const gap of ['', ' ', '\u00a0', '\u202f', '\u2009', '\t', '\u200b']) {
          expect([form, read(`3${gap}${form}`)]).toEqual([form, 3 * Number(size)]);
        }
      }
    }
  },
);

test.each('₹ Rs Rs. INR rupees rupee(s) रु रु. रुपये रुपए টাকা ரூ ரூ. ரூபாய் రూ రూ. రూపాయలు'.split(' '))(
  '%s may stand on either side',
  (sign) => {
    expect([`${sign}500`, `${sign} 500`, `500${sign}`, `500 ${sign} only`].map(read)).toEqual([
      500, 500, 500, 500,
    ]);
    expect([`${sign} 2 cr`, `2 cr ${sign}`].map(read)).toEqual([2e7, 2e7]);
  },
);

test.each([
  ['१,२३,४५६.७८', 123456.78],
  ['১,২৩,৪৫৬', 123456],
  ['௧௨௩௪௫௬௭௮௯௦', 1234567890],
  ['౧౨౩౪౫౬౭౮౯౦', 1234567890],
  ['25,000,000', 25e6],
  ['125,00,00,000', 125e7],
  ['1,250,00,00,000', 1250e7],
  ['2 50 000', 250000],
  ['2, 50, 000', 250000],
  ['₹.5 cr', 5e6],
  ['Rs. .5 cr', 5e6],
  ['5.', 5],
  ['0', 0],
  ['1.234 lakh', 123400],
  ['500 / -', 500],
  ['\u202a40,000\u202c', 40000],
  ['1 crore and 20 lakh', 12e6],
  ['1 crore, 20 lakh', 12e6],
  ['1 lakh 50,000', 150000],
  ['1 crore 50,000', 10050000],
  ['2 lakh 500', 200500],
  ['2 lakh 50 thousand 500', 250500],
])('"%s" is %d', (text, expected) => expect(read(text)).toBe(expected));

test.each(
  [
    ['', 'empty'],
    ['-500', 'negative'],
    ['-₹42,857', 'negative'],
    ['₹', 'noNumber'],
    ['two lakh', 'noNumber'],
    ['12,50', 'grouping'],
    ['0,500', 'grouping'],
    ['5 6 lakh', 'grouping'],
    ['5 to 6 lakh', 'range'],
    ['5-6 lakh', 'range'],
    ['2 cr 50', 'missingUnit'],
    ['2k5', 'missingUnit'],
    ['4 lakh crore', 'unitOrder'],
    ['1 crore 150 lakh', 'unitOrder'],
    ['1.5 cr 20 lakh', 'unitOrder'],
    ['1e5', 'unknownWord'],
    ['2 million', 'unknownWord'],
    ['$500', 'unknownWord'],
    ['5²', 'unknownWord'],
    ['5 rs 50', 'unknownWord'],
    ['50.000', 'decimals'],
    ['0.001', 'decimals'],
    ['10,001 cr', 'tooLarge'],
    ['9'.repeat(1e6), 'tooLong'],
  ].map(([text, reason]) => ({ shown: text.slice(0, 20), text, reason })),
)('"$shown" is refused as $reason', ({ text, reason }) => {
  expect(parseAmount(text)).toEqual({ ok: false, reason });
});

test('the parser never throws, and gives whole paise in range', () => {
  const piece = fc.constantFrom(...'0 1 25 000 , . - / ( ) ₹ rs cr lakh k only and ५ লাখ %'.split(' '), ' ');
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece }));
  fc.assert(
    fc.property(text, (typed) => {
      const reading = parseAmount(typed);
      return (
        !reading.ok ||
        (Number.isSafeInteger(reading.paise) && reading.paise >= 0 && reading.paise <= crore(1e4))
      );
    }),
    { ...seeded, numRuns: 20_000 },
  );
});

test('any amount printed in full reads back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: crore(1e4) }), (paise) => {
      expect(parseAmount(formatRupees(paise))).toEqual({ ok: true, paise });
      expect(readFigure('turnover', figureText('turnover', paise)).figure).toBe(paise);
    }),
    seeded,
  );
});

test('a figure that a field reopens with can be edited digit by digit', () => {
  const text = figureText('turnover', lakh(90));
  expect([text.slice(0, -1), `${text}0`].map(read)).toEqual([9e5, 9e7]);
});

test('formats', () => {
  expect(formatRupees(crore(2.5) + 100)).toBe('₹2,50,00,001');
  expect(formatRupees(29661)).toBe('₹296.61');
  expect(formatRupees(exact(-1).div(3))).toBe('₹0');
  expect(formatWholeRupees(-4285714)).toBe('-₹42,857');
  expect(formatWholeRupees(30)).toBe('₹0.30');
  expect([formatNumber(0.25), formatNumber(100000), formatNumber(10.5)]).toEqual([
    '0.25',
    '1,00,000',
    '10.5',
  ]);
  expect(formatPercent(exact(-3).div(100))).toBe('-0.03%');
});

test('short forms never overstate, and say when they are not exact', () => {
  expect(shortAmount(lakh(9.6))).toEqual({ count: 9.6, unit: 'lakh', isExact: true });
  expect(shortAmount(rupees(9999600))).toEqual({ count: 99.99, unit: 'lakh', isExact: false });
  expect(shortAmount(crore(2.5) + 100)).toEqual({ count: 2.5, unit: 'crore', isExact: false });
  expect(shortAmount(rupees(99999))).toBeNull();
});

test.each([
  ['2', '2 crore '],
  ['2 lakh', '2 crore '],
  ['2.5L', '2.5 crore '],
  ['२ ', '२ crore '],
  ['', ''],
  ['2 rupees', '2 crore rupees '],
])('the Crore chip turns "%s" into "%s"', (typed, expected) =>
  expect(withUnitWord(typed, 'crore')).toBe(expected),
);

test.each([
  ['unitsMonthly', '1,00,000', 100000],
  ['unitsMonthly', '৫০০', 500],
  ['unitsMonthly', '5k', 5000],
  ['targetMarginPct', '२० %', 20],
  ['targetMarginPct', '95', 95],
  ['gstRatePct', '௧௮', 18],
  ['cautiousOrdersPerMonth', '.25', 0.25],
  ['cautiousOrdersPerMonth', '10,000', 10000],
  ['hoursMonthly', '౭౪౪', 744],
])('%s reads "%s"', (name, text, figure) =>
  expect(readFigure(name, text)).toEqual({ figure, problem: null }),
);

test.each([
  ['unitsMonthly', '0', 'zero'],
  ['unitsMonthly', '1.5', 'notWhole'],
  ['unitsMonthly', '₹5', 'unknownWord'],
  ['unitsMonthly', '1.000', 'notWhole'],
  ['targetMarginPct', '96', 'tooLarge'],
  ['competitorQuote', '0', 'zero'],
  ['hoursMonthly', '745', 'tooLarge'],
])('%s keeps "%s" as unreadable: %s', (name, text, problem) => {
  expect(readFigure(name, text)).toEqual({ figure: { unreadable: text }, problem });
});

test.each(['ABCDE1234F', '999941057058', '9999 4105 7058'])('%s in a number field is not kept', (text) => {
  expect(readFigure('turnover', text).figure).toEqual({ unreadable: '***' });
});
