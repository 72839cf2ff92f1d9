import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRows } from '../../components/MenuRows';
import { Screen } from '../../components/screen/Screen';
import { LANGUAGE_PACKS } from '../../i18n/languages';
import { useTexts } from '../../i18n/texts';

export function SettingsScreen(): ReactNode {
  const { t, language } = useTexts();
  const { navigate } = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <MenuRows
        rows={[
          {
            icon: 'language-outline',
            label: t('language.title'),
            value: LANGUAGE_PACKS[language].name,
            onPress: () => navigate('Language'),
          },
          { icon: 'lock-closed-outline', label: t('privacy.title'), onPress: () => navigate('Privacy') },
          {
            icon: 'information-circle-outline',
            label: t('settings.about'),
            onPress: () => navigate('About'),
          },
        ]}
      />
    </Screen>
  );
}
