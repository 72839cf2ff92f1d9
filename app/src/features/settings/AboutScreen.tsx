import type { ReactNode } from 'react';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Points } from '../../components/Points';
import { Screen } from '../../components/screen/Screen';
import { APP_NAME, APP_VERSION } from '../../config/identity';
import { useTexts } from '../../i18n/texts';

export function AboutScreen(): ReactNode {
  const { t, legal } = useTexts();
  return (
    <Screen title={t('settings.about')}>
      <Card title={APP_NAME} hint={t('settings.version', { version: APP_VERSION })}>
        <AppText>{t('app.disclaimer')}</AppText>
        <Points points={[t('app.rulesChecked', legal), t('eligibility.limitsSource', legal)]} />
      </Card>
      <Card title={t('settings.storedTitle')}>
        <Points points={[...t('settings.stored').split('\n'), t('portal.noCredentials')]} />
      </Card>
      <Hint>{t('settings.translated')}</Hint>
    </Screen>
  );
}
