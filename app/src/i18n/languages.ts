import type { Language } from '@bidtayaar/core';

/** Each language's own name, and its texts, which are read only once it is chosen. */
export const LANGUAGE_PACKS: Record<Language, { name: string; texts: () => object }> = {
  en: { name: 'English', texts: () => require('./locales/en.json') },
  hi: { name: 'हिन्दी', texts: () => require('./locales/hi.json') },
  ta: { name: 'தமிழ்', texts: () => require('./locales/ta.json') },
  bn: { name: 'বাংলা', texts: () => require('./locales/bn.json') },
  mr: { name: 'मराठी', texts: () => require('./locales/mr.json') },
  te: { name: 'తెలుగు', texts: () => require('./locales/te.json') },
};
