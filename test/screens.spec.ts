import { LANGUAGES } from '../core/src/languages';
import { newEmail, test } from './support/fixtures';
import {
  doubleTextSize,
  expectAccessible,
  expectTidyLayout,
  expectWording,
  photograph,
} from './support/inspect';
import { tourCoreScreens, tourOtherScreens } from './support/tour';

for (const language of LANGUAGES) {
  test(`every screen is whole and fully worded in ${language}`, async ({ phone, page }) => {
    async function look(stop) {
      await photograph(page, `${language}-${stop}`);
      await expectWording(page, language, stop);
      await expectTidyLayout(page, stop);
    }
    await phone.launch(language);
    await tourCoreScreens(phone, look);
    await tourOtherScreens(phone, look, newEmail());
  });
}

test('no screen has an axe violation of WCAG 2.2 AA', async ({ phone, page, site }) => {
  const look = (stop) => expectAccessible(page, stop);
  await page.goto(site.url);
  await phone.sees('Choose your language');
  await look('welcome');
  await photograph(page, 'en-welcome');
  await phone.pickLanguage('en');
  await tourCoreScreens(phone, look);
  await tourOtherScreens(phone, look, newEmail());
});

for (const { name, language, width, height, isTextDoubled } of [
  { name: 'narrow', language: 'ta', width: 320, height: 568 },
  { name: 'doubled', language: 'en', width: 360, height: 640, isTextDoubled: true },
  { name: 'doubled', language: 'ta', width: 320, height: 640, isTextDoubled: true },
  { name: 'tablet', language: 'ta', width: 800, height: 1280 },
]) {
  test(`the core screens hold together: ${name}, ${language}`, async ({ phone, page }) => {
    await page.setViewportSize({ width, height });
    if (isTextDoubled) await doubleTextSize(page);
    await phone.launch(language);
    await tourCoreScreens(phone, async (stop) => {
      await photograph(page, `${name}-${language}-${stop}`);
      await expectTidyLayout(page, stop, { mayBreakWords: isTextDoubled });
    });
  });
}
