import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Hint } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FailureNotice, Notice } from '../../../components/Notice';
import { ValueRow } from '../../../components/results/FindingsList';
import { showToast } from '../../../components/toasts';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime, useSaved } from '../../../store/hooks';
import { pendingChanges, type Account } from '../../../store/state';
import { formatDayAndTime } from '../../../wording/dates';
import { SignInOptions } from './SignInOptions';

function SyncNow(): ReactNode {
  const { t } = useTexts();
  const { store, cloud } = useRuntime();
  const { sync } = cloud();
  const { error, refused } = useStore(sync.status);
  const task = useTask();

  async function syncNow(): Promise<void> {
    await sync.run();
    if (!sync.status.getState().error && pendingChanges(store.getState()) === 0)
      showToast(t('account.synced'));
  }

  return (
    <>
      {!task.busy && <FailureNotice error={error} />}
      {refused.length > 0 && <Notice tone="caution" text={t('account.refused', { count: refused.length })} />}
      {refused.some(({ reason }) => reason === 'account_full') && (
        <Notice tone="caution" text={t('account.accountFull')} />
      )}
      <Button
        icon="sync-outline"
        label={t('account.syncNow')}
        busy={task.busy}
        onPress={() => task.run(syncNow)}
      />
    </>
  );
}

export function SyncCard({ account }: { account: Account }): ReactNode {
  const { t } = useTexts();
  const pending = useSaved(pendingChanges);
  const { email, lastSyncAt, phase } = account;
  return (
    <Card>
      <View>
        <Hint>{t('account.signedInAs')}</Hint>
        <AppText bold color="heading">
          {email}
        </AppText>
      </View>
      <View testID="sync-state">
        <ValueRow
          label={t('account.lastSync')}
          value={lastSyncAt === null ? t('account.neverSynced') : formatDayAndTime(t, lastSyncAt)}
        />
        <ValueRow label={t('account.pending')} value={String(pending)} />
      </View>
      {phase === 'expired' ? (
        <>
          <Notice tone="caution" text={t('account.expired', { email })} />
          <SignInOptions />
        </>
      ) : (
        <SyncNow />
      )}
    </Card>
  );
}
