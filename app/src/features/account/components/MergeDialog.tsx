import type { PullReply } from '@bidtayaar/core/api';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Confirmation, Dialog } from '../../../components/Dialog';
import { FailureNotice } from '../../../components/Notice';
import { ValueRow } from '../../../components/results/FindingsList';
import { Spinner } from '../../../components/Spinner';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { cloudPlans, realPlans } from '../../../store/account/merge';
import { useRuntime, useSaved } from '../../../store/hooks';

type OneSide = 'device' | 'cloud';

export function MergeDialog(): ReactNode {
  const { t } = useTexts();
  const { sync, merge, signOut } = useRuntime().cloud();
  const { busy, error, run } = useTask();
  const leaving = useTask();
  const [pages, setPages] = useState<PullReply[] | null>(null);
  const [keeping, setKeeping] = useState<OneSide | null>(null);

  const load = useCallback(() => run(async () => setPages(await sync.pullFrom(0))), [run, sync]);
  useEffect(load, [load]);

  const onDevice = useSaved((state) => realPlans(state.plans).length);
  const inCloud = pages ? realPlans(cloudPlans(pages)).length : 0;
  const close = keeping ? (): void => setKeeping(null) : (): void => leaving.run(signOut);

  if (pages && keeping) {
    return (
      <Dialog title={t('merge.confirmTitle')} onClose={close}>
        <Confirmation
          body={t(`merge.loses.${keeping}`, { count: keeping === 'device' ? inCloud : onDevice })}
          confirmLabel={t(`merge.${keeping}`)}
          onConfirm={() => merge(keeping, pages)}
          onClose={close}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('merge.title')} onClose={close}>
      {busy && <Spinner />}
      <FailureNotice error={error ?? leaving.error} onRetry={load} />
      {pages && (
        <>
          <View>
            <ValueRow label={t('merge.onDevice')} value={String(onDevice)} />
            <ValueRow label={t('merge.inCloud')} value={String(inCloud)} />
          </View>
          <Hint>{t('merge.mergeHint')}</Hint>
          <Button label={t('merge.merge')} onPress={() => merge('merge', pages)} />
          {onDevice > 0 && inCloud > 0 && (
            <>
              <Button look="secondary" label={t('merge.device')} onPress={() => setKeeping('device')} />
              <Button look="secondary" label={t('merge.cloud')} onPress={() => setKeeping('cloud')} />
            </>
          )}
        </>
      )}
      <Button look="link" style={styles.cancel} label={t('merge.cancel')} onPress={close} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'stretch', justifyContent: 'center' } });
