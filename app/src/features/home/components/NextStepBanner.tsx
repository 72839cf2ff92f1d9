import { nextStep, type NextStep, type Plan } from '@bidtayaar/core';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { gradients } from '../../../theme';
import { nextStepText } from '../../../wording/plans';

const TOOL_FOR = {
  eligibility: 'Eligibility',
  revenue: 'Revenue',
  pricing: 'Pricing',
  effort: 'Effort',
  rethink: 'Effort',
} as const;

/** The one thing to do next or, with no plan, the way to start one. */
export function NextStepBanner({ plan }: { plan: Plan | null }): ReactNode {
  const { t } = useTexts();
  const { createPlan } = useRuntime();
  const navigation = useNavigation();
  const step = plan && nextStep(plan);

  function go(to: NextStep): void {
    if (to.kind === 'item') navigation.navigate('Tabs', { screen: 'Checklist' });
    else if (to.kind === 'report') navigation.navigate('Tabs', { screen: 'Report' });
    else if (to.kind === 'document') navigation.navigate('Document', { document: to.document });
    else navigation.navigate(TOOL_FOR[to.kind]);
  }

  function start(): void {
    createPlan(null);
    go({ kind: 'eligibility' });
  }

  return (
    <LinearGradient
      colors={gradients.deep}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[layout.card, layout.stack]}
    >
      <View>
        {step && (
          <AppText size="small" color="surface">
            {t('home.nextStep')}
          </AppText>
        )}
        <AppText role="heading" size="title" color="surface" bold>
          {step ? nextStepText(t, step) : t('home.startTitle')}
        </AppText>
        {!step && (
          <AppText size="small" color="surface">
            {t('home.startBody')}
          </AppText>
        )}
      </View>
      <Button
        look="pill"
        label={t(step ? 'common.continue' : 'home.start')}
        onPress={step ? (): void => go(step) : start}
      />
    </LinearGradient>
  );
}
