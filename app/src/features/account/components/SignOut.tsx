import { useState, type ReactNode } from 'react';
import { Hint } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/Dialog';
import { FailureNotice } from '../../../components/Notice';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { pendingChanges } from '../../../store/state';

export function SignOut(): ReactNode {
  const { t } = useTexts();
  const { store, cloud } = useRuntime();
  const task = useTask();
  const [warning, setWarning] = useState<string | null>(null);

  async function syncThenSignOut(): Promise<void> {
    await cloud().sync.run();
    const state = store.getState();
    const count = pendingChanges(state);
    if (count > 0) setWarning(t('account.signOutBody', { count }));
    else if (state.account?.phase === 'expired') setWarning(t('account.signOutUnchecked'));
    else await cloud().signOut();
  }

  return (
    <Card>
      <Hint>{t('account.signOutHint')}</Hint>
      <FailureNotice error={task.error} />
      <Button
        look="secondary"
        icon="log-out-outline"
        label={t('account.signOut')}
        busy={task.busy}
        onPress={() => task.run(syncThenSignOut)}
      />
      {warning !== null && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          body={warning}
          confirmLabel={t('account.signOutAnyway')}
          onClose={() => setWarning(null)}
          onConfirm={() => {
            setWarning(null);
            task.run(cloud().signOut);
          }}
        />
      )}
    </Card>
  );
}
