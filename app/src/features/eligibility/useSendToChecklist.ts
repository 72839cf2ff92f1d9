import { hasRoomFor, itemId, MAX_ITEMS, sendToChecklist, type StepKey } from '@bidtayaar/core';
import { showToast } from '../../components/toasts';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';
import { activePlan } from '../../store/state';
import { itemTitle } from '../../wording/plans';

export function useSendToChecklist(): (key: StepKey) => void {
  const { t } = useTexts();
  const { store, editPlan } = useRuntime();
  return (key) => {
    const plan = activePlan(store.getState());
    const id = itemId(plan.id, key);
    if (!hasRoomFor(plan, id)) return showToast(t('checklist.full', { max: MAX_ITEMS }));
    editPlan(sendToChecklist(key));
    showToast(t('documents.sent', { title: itemTitle(t, plan.items[id]?.data ?? { key, title: null }) }));
  };
}
