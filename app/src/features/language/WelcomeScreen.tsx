import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Hint } from '../../components/AppText';
import { Brand } from '../../components/screen/Brand';
import { SheetScreen } from '../../components/screen/SheetScreen';
import { useTexts } from '../../i18n/texts';
import { LanguageList } from './LanguageList';

/** The first launch. The phone's language is marked, and one tap on any leads to Home. */
export function WelcomeScreen(): ReactNode {
  const { t } = useTexts();
  return (
    <SheetScreen top={<Brand onGradient />}>
      <View>
        <Heading>{t('language.choose')}</Heading>
        <Hint>{t('language.changeLater')}</Hint>
      </View>
      <LanguageList />
    </SheetScreen>
  );
}
