import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AfterFirstPaint } from '../components/AfterFirstPaint';
import { Button } from '../components/Button';
import { ProblemScreen } from '../components/screen/ProblemScreen';
import { ToastHost } from '../components/toasts';
import { AccountHost } from '../features/account/components/AccountHost';
import { WelcomeScreen } from '../features/language/WelcomeScreen';
import { useTexts } from '../i18n/texts';
import { Navigator } from '../navigation/Navigator';
import { useRuntime, useSaved } from '../store/hooks';
import { CrashBoundary } from './CrashBoundary';
import { StorageNotices } from './StorageNotices';

/** Chooses what fills the screen once storage has answered. */
export function Shell(): ReactNode {
  const { t } = useTexts();
  const { persistence, services } = useRuntime();
  const phase = useStore(persistence.status, (status) => status.phase);
  const hasLanguage = useSaved((state) => state.profile !== null);
  const hasAccount = useSaved((state) => state.account !== null);

  useEffect(() => {
    services.hideSplash();
  }, [services]);

  if (phase === 'newerFormat')
    return <ProblemScreen title={t('storage.newerTitle')} body={t('storage.newer')} />;
  if (phase !== 'ready') {
    return (
      <ProblemScreen title={t('storage.readFailedTitle')} body={t('storage.readFailed')}>
        <Button label={t('common.retry')} onPress={() => void persistence.load()} />
      </ProblemScreen>
    );
  }
  return (
    <>
      <CrashBoundary>
        {hasLanguage ? <Navigator /> : <WelcomeScreen />}
        {hasAccount && <AccountHost />}
      </CrashBoundary>
      <StorageNotices />
      <AfterFirstPaint>
        <ToastHost />
      </AfterFirstPaint>
    </>
  );
}
