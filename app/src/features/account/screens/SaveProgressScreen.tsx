import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MenuRows } from '../../../components/MenuRows';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/texts';
import { useSaved } from '../../../store/hooks';
import { ownerOf } from '../../../store/state';
import { SignInOptions } from '../components/SignInOptions';
import { SignOut } from '../components/SignOut';
import { SyncCard } from '../components/SyncCard';

export function SaveProgressScreen(): ReactNode {
  const { t } = useTexts();
  const { navigate } = useNavigation();
  const owner = useSaved(ownerOf);
  return (
    <Screen title={t('account.title')} isTab>
      {owner ? (
        <SyncCard account={owner} />
      ) : (
        <Card title={t('account.guestTitle')}>
          <AppText>{t('account.guestBody')}</AppText>
          <SignInOptions />
        </Card>
      )}
      <MenuRows
        rows={[
          { icon: 'help-buoy-outline', label: t('help.title'), onPress: () => navigate('Help') },
          { icon: 'lock-closed-outline', label: t('privacy.title'), onPress: () => navigate('Privacy') },
        ]}
      />
      {owner && <SignOut />}
    </Screen>
  );
}
