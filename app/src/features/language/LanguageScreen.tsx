import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/texts';
import { LanguageList } from './LanguageList';

export function LanguageScreen(): ReactNode {
  const { t } = useTexts();
  return (
    <Screen title={t('language.title')}>
      <Card title={t('language.choose')}>
        <LanguageList />
      </Card>
    </Screen>
  );
}
