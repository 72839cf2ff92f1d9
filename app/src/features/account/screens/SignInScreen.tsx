import { CODE_RULES, readContact } from '@bidtayaar/core/api';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { failedWith } from '../../../api/errors';
import { AppText, Hint } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { layout } from '../../../components/layout';
import { FailureNotice } from '../../../components/Notice';
import { BackButton } from '../../../components/screen/Header';
import { SheetScreen } from '../../../components/screen/SheetScreen';
import { showToast } from '../../../components/toasts';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { CodeBoxes } from '../components/CodeBoxes';
import { ResendButton } from '../components/ResendButton';
import { GoogleButton } from '../components/SignInOptions';
import { useSignIn } from '../useSignIn';

export function SignInScreen(): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigation();
  const { cloud, services } = useRuntime();
  const task = useTask();
  const leave = (): void => void (navigation.isFocused() && navigation.goBack());
  const { begin, dialog } = useSignIn(task, leave);

  const [typedEmail, setTypedEmail] = useState('');
  const [wasTried, setTried] = useState(false);
  const [sent, setSent] = useState<{ email: string; resendAt: number } | null>(null);
  const [code, setCode] = useState('');
  const email = readContact('email', typedEmail);

  async function requestCode(to: string): Promise<void> {
    const waitSeconds = await cloud()
      .api.requestCode(to, language)
      .then(
        () => CODE_RULES.resendSeconds,
        (error: unknown) => {
          // A code sent moments ago is still good, so the owner goes on to enter it.
          if (!sent && failedWith(error, 'resend_too_soon')) return error.retryAfterSeconds;
          throw error;
        },
      );
    if (sent) showToast(t('signIn.resent'));
    setCode('');
    setSent({ email: to, resendAt: services.now() + waitSeconds * 1000 });
  }

  async function verify(address: string): Promise<void> {
    const session = await cloud()
      .api.verifyCode(address, code)
      .catch((error: unknown) => {
        if (failedWith(error, 'code_wrong')) setCode('');
        throw error;
      });
    await begin(session);
  }

  function submitEmail(): void {
    setTried(true);
    if (email) task.run(() => requestCode(email));
  }

  const top = (
    <View style={layout.row}>
      <BackButton />
      <AppText role="heading" size="display" color="surface" bold>
        {t('signIn.title')}
      </AppText>
    </View>
  );

  if (!sent) {
    return (
      <SheetScreen top={top}>
        <AppText>{t('signIn.intro', { digits: CODE_RULES.digits })}</AppText>
        <TextField
          label={t('signIn.email')}
          value={typedEmail}
          onChangeText={setTypedEmail}
          onSubmitEditing={submitEmail}
          error={wasTried && !email ? t('signIn.badEmail') : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FailureNotice error={task.error} />
        <Button label={t('signIn.send')} busy={task.busy} onPress={submitEmail} />
        <GoogleButton onSignedIn={leave} />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen top={top}>
      <View>
        <AppText>{t('signIn.sentTo', { email: sent.email })}</AppText>
        <Hint>{t('signIn.validFor', { minutes: CODE_RULES.validMinutes })}</Hint>
      </View>
      <CodeBoxes code={code} onChange={setCode} />
      <FailureNotice error={task.error} />
      <Button
        label={t('signIn.verify')}
        busy={task.busy}
        disabled={code.length < CODE_RULES.digits}
        onPress={() => task.run(() => verify(sent.email))}
      />
      <ResendButton
        key={sent.resendAt}
        allowedAt={sent.resendAt}
        disabled={task.busy}
        onPress={() => task.run(() => requestCode(sent.email))}
      />
      <Button
        look="link"
        label={t('signIn.changeEmail')}
        onPress={() => task.run(async () => setSent(null))}
      />
      {dialog}
    </SheetScreen>
  );
}
