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
  const [unsynced, setUnsynced] = useState(0);

  async function syncThenSignOut(): Promise<void> {
    await cloud().sync.run();
    const left = pendingChanges(store.getState());
    if (left > 0) setUnsynced(left);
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
      {unsynced > 0 && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          body={t('account.signOutBody', { count: unsynced })}
          confirmLabel={t('account.signOutAnyway')}
          onClose={() => setUnsynced(0)}
          onConfirm={() => {
            setUnsynced(0);
            task.run(cloud().signOut);
          }}
        />
      )}
    </Card>
  );
}
