import type { Language } from '@bidtayaar/core';

interface LanguagePack {
  /** The language's name for itself. */
  name: string;
  script: 'Devanagari' | 'Bengali' | 'Tamil' | 'Telugu';
  /** A function, so that only the chosen language is read at launch. */
  texts(): object;
}

export const LANGUAGE_PACKS: Record<Language, LanguagePack> = {
  // Each script's font has Latin letters and ₹, so English needs none of its own.
  en: { name: 'English', script: 'Devanagari', texts: () => require('./locales/en.json') },
  hi: { name: 'हिन्दी', script: 'Devanagari', texts: () => require('./locales/hi.json') },
  ta: { name: 'தமிழ்', script: 'Tamil', texts: () => require('./locales/ta.json') },
  bn: { name: 'বাংলা', script: 'Bengali', texts: () => require('./locales/bn.json') },
  mr: { name: 'मराठी', script: 'Devanagari', texts: () => require('./locales/mr.json') },
  te: { name: 'తెలుగు', script: 'Telugu', texts: () => require('./locales/te.json') },
};
