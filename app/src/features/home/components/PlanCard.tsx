import { checklistOf, type Plan } from '@bidtayaar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme';
import { ProgressRing } from './ProgressRing';

export function PlanCard({ plan, name }: { plan: Plan; name: string }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { percentDone, remaining } = checklistOf(plan);
  const left = t('checklist.remaining', { count: remaining.length });
  return (
    <View style={[layout.card, layout.wideRow, styles.card]}>
      <ProgressRing percent={percentDone} />
      <Touchable
        aria-label={`${t('plans.switch')}: ${name}, ${left}`}
        onPress={() => navigation.navigate('Plans')}
        style={[layout.fill, layout.row]}
      >
        <View style={layout.fill}>
          <AppText bold color="heading">
            {name}
          </AppText>
          <Hint>{left}</Hint>
        </View>
        <Icon name="swap-horizontal" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm + space.xs } });
