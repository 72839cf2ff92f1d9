import { LANGUAGES, parseAmount, withUnitWord } from '@bidtayaar/core';
import * as fc from 'fast-check';
import { createI18n } from '../src/i18n/instance';
import { LANGUAGE_PACKS } from '../src/i18n/languages';
import { exactRupees, roughRupees } from '../src/wording/amounts';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const shapeOf = (language) =>
  Object.fromEntries(
    flatten(LANGUAGE_PACKS[language].texts()).map(([key, text]) => [
      key,
      {
        placeholders: (text.match(/\{\{.*?\}\}/g) ?? []).sort(),
        lines: text.split('\n').filter(Boolean).length,
      },
    ]),
  );

describe.each(LANGUAGES)('%s', (language) => {
  const { t } = createI18n(language);

  test('has the keys, placeholders and lines of English', () => {
    expect(shapeOf(language)).toEqual(shapeOf('en'));
  });

  test('"ready to explore" is the same phrase in the status and both disclaimers', () => {
    const phrase = t('app.notApproval')
      .match(/“(.+)”/)[1]
      .toLowerCase();
    for (const key of ['readiness.readyToExplore', 'app.disclaimer'])
      expect(t(key).toLowerCase()).toContain(phrase);
  });

  test('reads back what its chips type and its short forms print', () => {
    const typed = ['thousand', 'lakh', 'crore'].map(
      (unit) => parseAmount(withUnitWord('2', t(`amount.chip.${unit}`))).paise,
    );
    expect(typed).toEqual([2e5, 2e7, 2e9]);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999 }), fc.integer({ min: 2, max: 10 }), (digits, zeros) => {
        const paise = digits * 10 ** zeros;
        for (const text of [exactRupees(t, paise), exactRupees(t, paise, 'long'), roughRupees(t, paise)])
          expect(parseAmount(text)).toEqual({ ok: true, paise });
      }),
      {
        seed: 1,
        numRuns: 200,
        examples: [
          [1, 7],
          [1, 9],
        ],
      },
    );
  });

  test('leaves an owner’s words as they are', () => {
    const title = '$& {{title}} $t(app.subtitle) <b>';
    expect(t('checklist.deleted', { title })).toContain(title);
  });
});
