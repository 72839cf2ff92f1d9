import { CASES, formatWholeRupees, type Case, type Quantity } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useTexts } from '../../i18n/texts';
import { colors, tones, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { layout } from '../layout';

const HEIGHT = 18;
const CASE_COLORS: Record<Case, ColorName> = { cautious: 'primary', optimistic: 'teal' };

interface BarProps {
  which: Case;
  amount: string;
  /** Where zero and the bar's end lie, in percent of the width. */
  zero: number;
  end: number;
}

// Labels are ordinary text, not SVG text, so that they wrap and follow the phone's text size.
function Bar({ which, amount, zero, end }: BarProps): ReactNode {
  const { t } = useTexts();
  const color = end < zero ? 'error' : CASE_COLORS[which];
  return (
    <View>
      <View style={layout.ends}>
        <AppText size="small">{t(`revenue.${which}`)}</AppText>
        <AppText bold color={color}>
          {amount}
        </AppText>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={4} fill={tones.neutral.ground} />
        <Rect
          x={`${Math.min(zero, end)}%`}
          width={`${Math.abs(end - zero)}%`}
          height={HEIGHT}
          rx={4}
          fill={colors[color]}
        />
        {zero > 0 && <Rect x={`${zero - 0.5}%`} width="0.5%" height={HEIGHT} fill={colors.text} />}
      </Svg>
    </View>
  );
}

/** A bar for each case on one scale. A loss runs left from the zero line. */
export function CaseBars(paise: Record<Case, Quantity>): ReactNode {
  const { t } = useTexts();
  const values = CASES.map((which) => Number(paise[which]));
  const low = Math.min(0, ...values);
  const span = Math.max(0, ...values) - low || 1;
  const place = (value: number): number => Math.round(((value - low) / span) * 1000) / 10;
  const amounts = {
    cautious: formatWholeRupees(paise.cautious),
    optimistic: formatWholeRupees(paise.optimistic),
  };
  return (
    <View accessible role="img" aria-label={t('revenue.chart', amounts)} style={layout.stack}>
      {CASES.map((which) => (
        <Bar
          key={which}
          which={which}
          amount={amounts[which]}
          zero={place(0)}
          end={place(Number(paise[which]))}
        />
      ))}
    </View>
  );
}
