import type { Gap } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '../../theme';
import { AppText, Hint } from '../AppText';
import { layout } from '../layout';
import { Gaps } from './Gaps';

// A longer headline would take several lines at display size.
const LONG_HEADLINE = 24;

interface Props {
  title: string;
  /** The main figure, or null while `gaps` stand in its way. */
  headline: string | null;
  gaps?: Gap[];
  caption?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function ResultCard({
  title,
  headline,
  gaps = [],
  caption,
  tone = 'info',
  children,
}: Props): ReactNode {
  const { ink, ground } = tones[headline === null ? 'neutral' : tone];
  return (
    <View testID="result" style={[layout.card, styles.card]}>
      <View style={[styles.band, { backgroundColor: ground }]}>
        <AppText role="heading" size="small" color="heading" bold>
          {title}
        </AppText>
        {headline === null ? (
          <Gaps gaps={gaps} />
        ) : (
          <AppText size={headline.length > LONG_HEADLINE ? 'title' : 'display'} bold style={{ color: ink }}>
            {headline}
          </AppText>
        )}
        {headline !== null && caption !== undefined && <Hint>{caption}</Hint>}
      </View>
      {children && <View style={styles.detail}>{children}</View>}
    </View>
  );
}

const INSET = space.sm + space.xs;
const styles = StyleSheet.create({
  card: { padding: space.xs },
  band: { padding: INSET, borderRadius: corners.control },
  detail: { padding: INSET, gap: INSET },
});
