import { LANGUAGES, type Language } from '@bidtayaar/core';
import { getLocales } from 'expo-localization';

/** The first of the phone's languages that the app has. */
export function phoneLanguage(): Language {
  const offered = getLocales().flatMap((locale) => LANGUAGES.filter((code) => code === locale.languageCode));
  return offered[0] ?? 'en';
}
