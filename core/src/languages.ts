export const LANGUAGES = ['en', 'hi', 'ta', 'bn', 'mr', 'te'] as const;
export type Language = (typeof LANGUAGES)[number];
