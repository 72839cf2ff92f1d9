import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/texts';
import { corners, space, tones } from '../theme';
import { failureText } from '../wording/problems';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  error: 'alert-circle-outline',
} as const;
type NoticeTone = keyof typeof ICONS;

interface Props {
  text: string;
  tone?: NoticeTone;
  /** An action under the text. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', children }: Props): ReactNode {
  useAnnouncement(tone === 'error' ? text : null);
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].ground }]}>
      <Icon name={ICONS[tone]} size={20} color={tones[tone].ink} />
      <View style={layout.fill}>
        <AppText size="small" role={tone === 'error' ? 'alert' : undefined}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

/** Says why something failed, and shows nothing while nothing has. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t } = useTexts();
  if (!error) return null;
  return (
    <Notice tone="error" text={failureText(t, error)}>
      {onRetry && <Button look="link" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm + space.xs,
    borderRadius: corners.control,
  },
});
