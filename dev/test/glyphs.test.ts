import { LANGUAGE_PACKS } from '@bidtayaar/app/src/i18n/languages';
import { openSync } from 'fontkit';

const PRINTED_BY_CODE = '₹×÷·•%=+-()0123456789';

test.each(Object.entries(LANGUAGE_PACKS))(
  'the %s fonts have every character of its texts',
  (_, { name, script, texts }) => {
    const characters = [...new Set(JSON.stringify(texts()) + name + PRINTED_BY_CODE)];
    for (const weight of ['400Regular', '700Bold']) {
      const font = openSync(
        require.resolve(
          `@expo-google-fonts/noto-sans-${script.toLowerCase()}/${weight}/NotoSans${script}_${weight}.ttf`,
        ),
      );
      expect(characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))).toEqual(
        [],
      );
    }
  },
);
