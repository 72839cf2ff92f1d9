import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../../i18n/texts';
import { useSaved } from '../../store/hooks';
import { activePlan, livePlans } from '../../store/state';
import { column, gradients, sizes, space } from '../../theme';
import { planName } from '../../wording/plans';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { layout } from '../layout';

export function BackButton(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      color="surface"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

function OpenPlanName(): ReactNode {
  const { t } = useTexts();
  const plans = useSaved((state) => state.plans);
  const plan = useSaved(activePlan);
  return (
    livePlans(plans).length > 1 && (
      <AppText size="caption" color="surface" numberOfLines={1} style={styles.title}>
        {planName(t, plan, plans)}
      </AppText>
    )
  );
}

interface Props {
  title: string;
  isTab?: boolean;
  /** For a screen that edits a plan: says which, when there are several. */
  namesPlan?: boolean;
}

export function Header({ title, isTab, namesPlan }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradients.deep} style={{ paddingTop: insets.top }}>
      <View style={[styles.bar, !isTab && styles.balanced]}>
        {!isTab && <BackButton />}
        <View style={layout.fill}>
          <AppText role="heading" size="title" color="surface" bold style={styles.title}>
            {title}
          </AppText>
          {namesPlan && <OpenPlanName />}
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control + space.sm,
    padding: space.xs,
  },
  balanced: { paddingRight: sizes.control + space.xs },
  title: { textAlign: 'center' },
});
