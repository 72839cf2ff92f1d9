import { MSME_LIMITS } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { useTexts } from '../../../i18n/texts';
import { colors, space } from '../../../theme';
import { exactRupees } from '../../../wording/amounts';
import { categoryName } from '../../../wording/eligibility';
import { useAdvice } from '../useAdvice';

// Three columns must fit across. The result card gives the owner's own limits at full size.
const MAX_TEXT_SCALE = 1.3;

export function LimitsTable(): ReactNode {
  const texts = useTexts();
  const { t, legal } = texts;
  const own = useAdvice((advice) => advice.category);
  const columns = [t('eligibility.limitsSize'), t('fields.investment.label'), t('fields.turnover.label')];
  return (
    <Card title={t('eligibility.limitsTitle')} hint={t('eligibility.limitsIntro')}>
      <View role="table" aria-label={t('eligibility.limitsTitle')}>
        <View role="row" style={styles.row}>
          {columns.map((name) => (
            <AppText
              key={name}
              role="columnheader"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              size="caption"
              color="muted"
              style={layout.fill}
            >
              {name}
            </AppText>
          ))}
        </View>
        {MSME_LIMITS.rows.map(({ category, maxInvestment, maxTurnover }) => {
          const isOwn = category === own;
          const name = categoryName(texts, category);
          const cells = [
            isOwn ? `${name} · ${t('eligibility.limitsYou')}` : name,
            exactRupees(t, maxInvestment),
            exactRupees(t, maxTurnover),
          ];
          return (
            <View key={category} role="row" style={[styles.row, layout.divided, isOwn && styles.own]}>
              {cells.map((cell, index) => (
                <AppText
                  key={index}
                  role="cell"
                  maxFontSizeMultiplier={MAX_TEXT_SCALE}
                  size="small"
                  bold={isOwn}
                  color={isOwn ? 'link' : 'text'}
                  style={layout.fill}
                >
                  {cell}
                </AppText>
              ))}
            </View>
          );
        })}
      </View>
      <Hint>{t('eligibility.limitsSource', legal)}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.sm },
  own: { backgroundColor: colors.tint },
});
