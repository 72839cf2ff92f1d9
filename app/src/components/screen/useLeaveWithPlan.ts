import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTexts } from '../../i18n/texts';
import { useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';
import { showToast } from '../toasts';

/** Goes Home if sync takes this screen's plan away, so that the next keystroke can't land in another plan. */
export function useLeaveWithPlan(): void {
  const { t } = useTexts();
  const navigation = useNavigation();
  const showing = useSaved((state) => activePlan(state).id);
  const [openedFor] = useState(showing);
  const wasDeleted = useSaved((state) => state.plans[openedFor]?.plan.deleted ?? false);

  useEffect(() => {
    if (showing === openedFor) return;
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    // After the move, which hides any toast.
    if (wasDeleted) requestAnimationFrame(() => showToast(t('plans.deletedElsewhere')));
  }, [showing, openedFor, wasDeleted, navigation, t]);
}
