import type { ReactNode } from 'react';
import { Hint } from '../../../components/AppText';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/texts';
import { useSaved } from '../../../store/hooks';
import { isSignedIn } from '../../../store/state';
import { HelpForm } from '../components/HelpForm';
import { RequestList } from '../components/RequestList';
import { useHelpRequests } from '../useHelpRequests';

export function HelpScreen(): ReactNode {
  const { t } = useTexts();
  const signedIn = useSaved(isSignedIn);
  const requests = useHelpRequests(signedIn);
  // A new key empties the form when its writer's data is removed for someone else's sign-in.
  const formKey = useSaved((state) => state.wipeCount);
  return (
    <Screen title={t('help.title')}>
      <Hint>{t('help.intro')}</Hint>
      <HelpForm key={formKey} isSignedIn={signedIn} onSent={requests.put} />
      {signedIn && <RequestList {...requests} />}
    </Screen>
  );
}
