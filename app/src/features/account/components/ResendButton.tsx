import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';

interface Props {
  allowedAt: number;
  disabled: boolean;
  onPress(): void;
}

/** Counts down by the clock, since timers stop while the owner is away reading their mail. */
export function ResendButton({ allowedAt, disabled, onPress }: Props): ReactNode {
  const { t } = useTexts();
  const { now } = useRuntime().services;
  const [time, setTime] = useState(now);
  const seconds = Math.ceil((allowedAt - time) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setTime(now()), 1000);
    return (): void => clearInterval(timer);
  }, [isWaiting, now]);

  const label = isWaiting ? t('signIn.resendIn', { seconds }) : t('signIn.resend');
  return <Button look="secondary" label={label} disabled={disabled || isWaiting} onPress={onPress} />;
}
