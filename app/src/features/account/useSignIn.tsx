import type { Session } from '@bidtayaar/core/api';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import type { Task } from '../../components/useTask';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';

interface SignIn {
  /** Starts using a session that the server has granted. */
  begin(session: Session): Promise<void>;
  /** The question to render while another person's plans are in the way. */
  dialog: ReactNode;
}

export function useSignIn(task: Task, onSignedIn?: () => void): SignIn {
  const { t } = useTexts();
  const { cloud } = useRuntime();
  const [waiting, setWaiting] = useState<{ session: Session; email: string } | null>(null);

  async function finish(session: Session): Promise<void> {
    setWaiting(null);
    await cloud().signIn(session);
    onSignedIn?.();
  }

  async function begin(session: Session): Promise<void> {
    const other = cloud().displacedBy(session);
    if (other) setWaiting({ session, email: other.email });
    else await finish(session);
  }

  const dialog = waiting && (
    <ConfirmDialog
      title={t('account.otherOwnerTitle')}
      body={t('account.otherOwnerBody', { email: waiting.email })}
      confirmLabel={t('account.otherOwnerConfirm')}
      onConfirm={() => task.run(() => finish(waiting.session))}
      onClose={() => setWaiting(null)}
    />
  );
  return { begin, dialog };
}
