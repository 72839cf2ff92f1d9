import { LANGUAGES } from '@bidtayaar/core';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/fields/RadioRow';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { loadFonts } from '../../i18n/fonts';
import { LANGUAGE_PACKS } from '../../i18n/languages';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';
import { space } from '../../theme';

/** Each language in its own script. One tap chooses it and leads on. */
export function LanguageList({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { t, language: chosen } = useTexts();
  const { setLanguage } = useRuntime();
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => {
    void Promise.all(LANGUAGES.map(loadFonts)).then(() => setHasFonts(true));
  }, []);

  return (
    <View role="radiogroup" aria-label={t('language.choose')} style={layout.stack}>
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          aria-label={LANGUAGE_PACKS[language].name}
          isChosen={language === chosen}
          onPress={() => {
            setLanguage(language);
            onChosen?.();
          }}
          style={styles.row}
        >
          <View style={[layout.fill, layout.ends]}>
            <AppText size="title" language={hasFonts ? language : undefined}>
              {LANGUAGE_PACKS[language].name}
            </AppText>
            {language === chosen && (
              <AppText size="small" color="link" bold>
                {t('common.continue')}
              </AppText>
            )}
          </View>
          <Icon name="chevron-forward" size={18} />
        </RadioRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs, gap: space.md },
});
