import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, space, tones, type Tone } from '../theme';
import { AppText } from './AppText';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <AppText size="caption" bold style={[styles.tag, { color: ink, backgroundColor: ground }]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: corners.control,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
  },
});
