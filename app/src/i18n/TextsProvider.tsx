import type { Language } from '@bidtayaar/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadFonts } from './fonts';
import { createI18n } from './instance';
import { TextsContext, textsFor } from './texts';

/** Shows its children in a language. Words and font change together, once the font is ready. */
export function TextsProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  const [i18n] = useState(() => createI18n(language));
  const [shown, setShown] = useState<Language | null>(null);
  const { t } = useTranslation(undefined, { i18n, useSuspense: false });

  useEffect(() => {
    let isWanted = true;
    void loadFonts(language).then(() => {
      if (!isWanted) return;
      void i18n.changeLanguage(language);
      setShown(language);
    });
    return (): void => {
      isWanted = false;
    };
  }, [i18n, language]);

  const texts = useMemo(() => shown && textsFor(t, shown), [t, shown]);
  return texts && <TextsContext value={texts}>{children}</TextsContext>;
}
