import type { Language } from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { legalFigures } from './legalFigures';

export interface Texts {
  t: TFunction;
  language: Language;
  /** The parameters for any text that states a legal figure. */
  legal: Record<string, string | number>;
}

export function textsFor(t: TFunction, language: Language): Texts {
  let legal: Texts['legal'] | undefined;
  return {
    t,
    language,
    get legal(): Texts['legal'] {
      return (legal ??= legalFigures(t));
    },
  };
}

export const TextsContext = createContext<Texts | null>(null);

export function useTexts(): Texts {
  const texts = useContext(TextsContext);
  if (!texts) throw new Error('useTexts needs a TextsProvider');
  return texts;
}
