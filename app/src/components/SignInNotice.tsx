import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTexts } from '../i18n/texts';
import { useSaved } from '../store/hooks';
import { Button } from './Button';
import { Notice } from './Notice';

export function SignInNotice({ text, tone }: { text: string; tone?: 'caution' }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <Notice tone={tone} text={text}>
      <Button
        look="link"
        icon="log-in-outline"
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Notice>
  );
}

/** Shown only once a sign-in has lapsed, so that the owner doesn't go on thinking that they are backed up. */
export function ExpiredNotice(): ReactNode {
  const { t } = useTexts();
  const email = useSaved(({ account }) => (account?.phase === 'expired' ? account.email : null));
  return email !== null && <SignInNotice tone="caution" text={t('account.expired', { email })} />;
}
