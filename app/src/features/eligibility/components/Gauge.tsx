import { limitOf, rowsAround, type Standing } from '@bidtayaar/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/results/Meter';
import { useTexts } from '../../../i18n/texts';
import { exactRupees } from '../../../wording/amounts';

type Props = Pick<Standing, 'measure' | 'value' | 'category'> & { label: string };

/** One figure against the limit of the firm's category, with the room left before the next. */
export const Gauge = memo(function Gauge({ label, measure, value, category }: Props): ReactNode {
  const { t } = useTexts();
  const { fits, outgrown } = rowsAround(category);
  const row = fits ?? outgrown;
  if (!row) return null;

  const limit = limitOf(row, measure);
  const gap = exactRupees(t, Math.abs(limit - value));
  const place = value > limit ? 'overLimit' : value === limit ? 'onLimit' : 'room';
  const color = value > limit ? 'caution' : 'primary';
  return (
    <View accessible style={layout.tightStack}>
      <View style={layout.ends}>
        <AppText size="small">{label}</AppText>
        <AppText bold color={color}>
          {exactRupees(t, value)}
        </AppText>
      </View>
      <Meter percent={(value / limit) * 100} color={color} />
      <Hint>
        {t(`eligibility.${place}`, {
          room: gap,
          excess: gap,
          limit: exactRupees(t, limit),
          category: t(`category.${row.category}`),
        })}
      </Hint>
    </View>
  );
});
