import { formatPercent } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useTexts } from '../../../i18n/texts';
import { colors } from '../../../theme';

const SIZE = 60;
const STROKE = 6;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

export function ProgressRing({ percent }: { percent: number }): ReactNode {
  const { t } = useTexts();
  const figure = formatPercent(percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('home.progress', { percent: figure })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <View style={styles.fromTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.border} />
          {percent > 0 && (
            <Circle
              {...RING}
              stroke={colors.good}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
            />
          )}
        </Svg>
      </View>
      <AppText size="small" color="heading" bold allowFontScaling={false}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
