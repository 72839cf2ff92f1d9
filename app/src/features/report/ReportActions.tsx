import { useState, type ReactNode } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toasts';
import { useTask } from '../../components/useTask';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';

const FILE_NAME = 'BidTayaar.txt';

type Setback = 'whatsAppMissing' | 'copyFailed' | 'shareFailed' | 'fileFailed';

export function ReportActions({ report }: { report: string }): ReactNode {
  const { t } = useTexts();
  const { sharing, files } = useRuntime().services;
  const task = useTask();
  // Shown in place and not as a toast, which would run out behind the share sheet.
  const [setback, setSetback] = useState<Setback | null>(null);

  function attempt(action: () => Promise<void>, failure: Setback): void {
    setSetback(null);
    task.run(() => action().catch(() => setSetback(failure)));
  }

  async function copy(): Promise<void> {
    await sharing.copy(report);
    showToast(t('report.copied'));
  }

  async function share(): Promise<void> {
    if (await sharing.share(report)) showToast(t('report.shared'));
  }

  async function sendToWhatsApp(): Promise<void> {
    if (await sharing.sendToWhatsApp(report)) return showToast(t('report.whatsAppOpened'));
    setSetback('whatsAppMissing');
    await share();
  }

  async function saveFile(): Promise<void> {
    await files.exportText(FILE_NAME, report);
    showToast(t('report.fileReady', { file: FILE_NAME }));
  }

  return (
    <>
      {setback && <Notice tone="error" text={t(`report.${setback}`)} />}
      <Button
        icon="logo-whatsapp"
        label={t('report.whatsApp')}
        onPress={() => attempt(sendToWhatsApp, 'shareFailed')}
      />
      <ActionBar
        actions={[
          { icon: 'copy-outline', label: t('report.copy'), onPress: () => attempt(copy, 'copyFailed') },
          {
            icon: 'share-social-outline',
            label: t('report.share'),
            onPress: () => attempt(share, 'shareFailed'),
          },
          {
            icon: 'download-outline',
            label: t('report.saveFile'),
            onPress: () => attempt(saveFile, 'fileFailed'),
          },
        ]}
      />
    </>
  );
}
