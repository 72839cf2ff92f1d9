import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTexts } from '../i18n/texts';
import { useSaved } from '../store/hooks';
import { Button } from './Button';
import { Notice } from './Notice';

/** Shown only once a sign-in has lapsed, so that the owner doesn't go on thinking that they are backed up. */
export function ExpiredNotice(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  const email = useSaved(({ account }) => (account?.phase === 'expired' ? account.email : null));
  if (email === null) return null;
  return (
    <Notice tone="caution" text={t('account.expired', { email })}>
      <Button
        look="link"
        icon="log-in-outline"
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Notice>
  );
}
