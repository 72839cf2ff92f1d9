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

/** A text with no parameters is the same every time, and a keystroke asks for a dozen of them. */
function remembering(t: TFunction): TFunction {
  const translate = t as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? translate(key, values) : (known[key] ??= translate(key))) as TFunction;
}

export function textsFor(t: TFunction, language: Language): Texts {
  let legal: Texts['legal'] | undefined;
  return {
    t: remembering(t),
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
