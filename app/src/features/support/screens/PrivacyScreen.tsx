import { useState, type ReactNode } from 'react';
import { ExpiredNotice } from '../../../components/SignInNotice';
import { MenuRows } from '../../../components/MenuRows';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/texts';
import { useSaved } from '../../../store/hooks';
import { isSignedIn, ownerOf } from '../../../store/state';
import { ClearDeviceDialog } from '../components/ClearDeviceDialog';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { RequestList } from '../components/RequestList';
import { ResearchToggle } from '../components/ResearchToggle';
import { useHelpRequests } from '../useHelpRequests';

export function PrivacyScreen(): ReactNode {
  const { t } = useTexts();
  const signedIn = useSaved(isSignedIn);
  const isGuest = useSaved((state) => ownerOf(state) === null);
  const requests = useHelpRequests(signedIn);
  const erasure = signedIn ? 'delete' : 'clear';
  const [asking, setAsking] = useState<typeof erasure | null>(null);
  const ErasureDialog = signedIn ? DeleteAccountDialog : ClearDeviceDialog;

  return (
    <Screen title={t('privacy.title')}>
      {isGuest && <Notice text={t('privacy.guestNote')} />}
      <ExpiredNotice />
      {signedIn && <ResearchToggle />}
      {signedIn && <RequestList {...requests} />}
      <MenuRows
        rows={[
          {
            icon: 'trash-outline',
            label: t(`privacy.${erasure}`),
            isDestructive: true,
            onPress: () => setAsking(erasure),
          },
        ]}
      />
      {asking === erasure && <ErasureDialog onClose={() => setAsking(null)} />}
    </Screen>
  );
}
