import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/texts';
import { LanguageList } from './LanguageList';

export function LanguageScreen(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <Screen title={t('language.title')}>
      <Card title={t('language.choose')}>
        <LanguageList onChosen={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })} />
      </Card>
    </Screen>
  );
}
