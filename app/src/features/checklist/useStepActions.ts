import { checklistOf, deleteItem, moveItem, setItemDone, type ChecklistItem } from '@bidtayaar/core';
import { useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';
import { activePlan } from '../../store/state';

/** What the options bar offers for a step, and a screen reader offers on its row. */
export const STEP_ACTIONS = [
  { name: 'up', label: 'checklist.moveUp', icon: 'arrow-up' },
  { name: 'down', label: 'checklist.moveDown', icon: 'arrow-down' },
  { name: 'edit', label: 'checklist.edit', icon: 'create-outline' },
  { name: 'delete', label: 'common.delete', icon: 'trash-outline' },
] as const;
export type StepAction = (typeof STEP_ACTIONS)[number]['name'] | 'toggle' | 'select';

interface Attention {
  selectedId?: string;
  editing?: ChecklistItem;
  /** The last step deleted, kept for Undo. */
  deleted?: ChecklistItem;
}

interface StepActions extends Attention {
  act(id: string, action: StepAction): void;
  dismiss(): void;
}

export function useStepActions(): StepActions {
  const { t } = useTexts();
  const { store, editPlan } = useRuntime();
  const [attention, setAttention] = useState<Attention>({});

  const act = useCallback(
    (id: string, action: StepAction) => {
      const { items } = checklistOf(activePlan(store.getState()));
      const index = items.findIndex((each) => each.id === id);
      const item = items[index];
      if (!item) return;
      switch (action) {
        case 'toggle':
          return editPlan(setItemDone(id, !item.done));
        case 'select':
          Keyboard.dismiss();
          return setAttention(({ selectedId }) => (selectedId === id ? {} : { selectedId: id }));
        case 'edit':
          return setAttention({ editing: item });
        case 'delete':
          editPlan(deleteItem(id));
          return setAttention({ deleted: item });
        case 'up':
        case 'down': {
          const step = action === 'up' ? -1 : 1;
          if (!items[index + step]) return;
          editPlan(moveItem(id, step));
          AccessibilityInfo.announceForAccessibility(
            t('checklist.moved', { position: index + step + 1, total: items.length }),
          );
        }
      }
    },
    [store, editPlan, t],
  );

  const dismiss = useCallback(() => setAttention({}), []);
  return { ...attention, act, dismiss };
}
