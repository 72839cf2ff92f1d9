import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/Notice';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { googleSignIn } from '../googleSignIn';
import { useSignIn } from '../useSignIn';

export function GoogleButton({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { t } = useTexts();
  const { cloud, services } = useRuntime();
  const task = useTask();
  const { begin, dialog } = useSignIn(task, onSignedIn);

  async function signIn(): Promise<void> {
    const session = await googleSignIn(cloud().api, services);
    if (session) await begin(session);
  }

  return (
    <>
      <Button
        look="secondary"
        icon="logo-google"
        label={t('account.withGoogle')}
        busy={task.busy}
        onPress={() => task.run(signIn)}
      />
      <FailureNotice error={task.error} />
      {dialog}
    </>
  );
}

export function SignInOptions(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon="mail-outline"
        label={t('account.withEmail')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <GoogleButton />
    </>
  );
}
