import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';

export function ClearDeviceDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTexts();
  const { wipe } = useRuntime().persistence;
  const task = useTask();
  return (
    <ConfirmDialog
      title={t('privacy.clearTitle')}
      body={t('privacy.clearBody')}
      confirmLabel={t('privacy.clearConfirm')}
      busy={task.busy}
      onConfirm={() => task.run(wipe)}
      onClose={onClose}
    >
      {task.error !== null && <Notice tone="error" text={t('privacy.clearFailed')} />}
    </ConfirmDialog>
  );
}
