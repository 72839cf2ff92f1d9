import type { Gap } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { colors, space, type ColorName } from '../../theme';
import { gapsText } from '../../wording/problems';
import { AppText, Hint } from '../AppText';
import { layout } from '../layout';

// A longer headline would take several lines at display size.
const LONG_HEADLINE = 24;

interface Props {
  title: string;
  /** The main figure, or null while `gaps` stand in its way. */
  headline: string | null;
  gaps?: Gap[];
  caption?: string;
  color?: ColorName;
  children?: ReactNode;
}

export function ResultCard({
  title,
  headline,
  gaps = [],
  caption,
  color = 'primary',
  children,
}: Props): ReactNode {
  const { t } = useTexts();
  const accent = { borderTopColor: colors[headline === null ? 'border' : color] };
  return (
    <View testID="result" style={[layout.card, styles.card, accent]}>
      <View>
        <AppText role="heading" size="small" color="heading" bold>
          {title}
        </AppText>
        {headline === null ? (
          <AppText color="muted">{gapsText(t, gaps)}</AppText>
        ) : (
          <AppText size={headline.length > LONG_HEADLINE ? 'title' : 'display'} color={color} bold>
            {headline}
          </AppText>
        )}
        {headline !== null && caption !== undefined && <Hint>{caption}</Hint>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderTopWidth: space.xs, gap: space.sm + space.xs } });
