import type { Effort } from '@bidtayaar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Gaps } from '../../components/results/Gaps';
import { useTexts } from '../../i18n/texts';
import { gapsText } from '../../wording/problems';

function ToolToFinish({ tool, reason }: { tool: 'Revenue' | 'Pricing'; reason: string }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  if (reason === '') return null;
  return (
    <View style={layout.divided}>
      <Button
        look="link"
        icon="arrow-forward-circle-outline"
        label={t('effort.open', { screen: t(`tools.${tool}.title`) })}
        onPress={() => navigation.navigate(tool)}
      />
      <Hint>{reason}</Hint>
    </View>
  );
}

/** What keeps the verdict incomplete, with the way to each part. */
export function MissingInputs({ gaps, revenueIsExample }: Effort): ReactNode {
  const { t } = useTexts();
  return (
    <>
      {gaps.effort.length > 0 && <Gaps gaps={gaps.effort} />}
      <ToolToFinish
        tool="Revenue"
        reason={revenueIsExample ? t('effort.onlyExamples') : gapsText(t, gaps.revenue)}
      />
      <ToolToFinish tool="Pricing" reason={gapsText(t, gaps.pricing)} />
    </>
  );
}
