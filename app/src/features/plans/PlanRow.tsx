import { answersOf, assessEligibility, type Plan } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { RadioRow } from '../../components/fields/RadioRow';
import { layout } from '../../components/layout';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme';
import { categoryName } from '../../wording/eligibility';

interface Props {
  plan: Plan;
  name: string;
  isActive: boolean;
  onChoose(): void;
  onAsk(about: 'rename' | 'delete'): void;
}

export function PlanRow({ plan, name, isActive, onChoose, onAsk }: Props): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const size = categoryName(texts, assessEligibility(answersOf(plan).plan).category);
  return (
    <View style={[layout.card, styles.row]}>
      <RadioRow aria-label={name} isChosen={isActive} onPress={onChoose} style={styles.choice}>
        <View style={layout.fill}>
          <AppText bold>{name}</AppText>
          <Hint>{size ?? t('common.notCalculated')}</Hint>
        </View>
      </RadioRow>
      <IconButton
        icon="create-outline"
        color="link"
        label={`${t('plans.rename')}: ${name}`}
        onPress={() => onAsk('rename')}
      />
      <IconButton
        icon="trash-outline"
        color="error"
        label={`${t('common.delete')}: ${name}`}
        onPress={() => onAsk('delete')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: space.xs },
  choice: { flex: 1, borderWidth: 0 },
});
