import { formatPercent } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/results/Meter';
import { useTexts } from '../../../i18n/texts';
import { column, space } from '../../../theme';

export function Progress({ remaining, percent }: { remaining: number; percent: number }): ReactNode {
  const { t } = useTexts();
  return (
    <View style={styles.progress}>
      <View style={layout.ends}>
        <AppText bold color="heading" aria-live="polite">
          {t('checklist.remaining', { count: remaining })}
        </AppText>
        <Hint>{t('home.progress', { percent: formatPercent(percent) })}</Hint>
      </View>
      <Meter percent={percent} color="good" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { ...column, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
});
