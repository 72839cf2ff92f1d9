import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { layout } from '../components/layout';
import { Notice } from '../components/Notice';
import { Footer } from '../components/screen/Screen';
import { useTexts } from '../i18n/texts';
import { useRuntime } from '../store/hooks';

/** Says, under any screen, that data was lost or is not being saved. */
export function StorageNotices(): ReactNode {
  const { t } = useTexts();
  const { status, flush } = useRuntime().persistence;
  const { notSaved, loss } = useStore(status);
  const insets = useSafeAreaInsets();
  if (!notSaved && !loss) return null;
  return (
    <Footer>
      <View style={[layout.stack, { paddingBottom: insets.bottom }]}>
        {loss && (
          <Notice tone="caution" text={t(loss === 'damaged' ? 'storage.damaged' : 'account.deleted')}>
            <Button look="link" label={t('common.ok')} onPress={() => status.setState({ loss: null })} />
          </Notice>
        )}
        {notSaved && (
          <Notice tone="error" text={t('storage.notSaved')}>
            <Button look="link" label={t('common.retry')} onPress={() => void flush()} />
          </Notice>
        )}
      </View>
    </Footer>
  );
}
