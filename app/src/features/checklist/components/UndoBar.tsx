import { planIdOf, putItem, type ChecklistItem } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { itemTitle } from '../../../wording/plans';

/** Has no time limit, since a slow reader needs Undo most. */
export function UndoBar({ item, onClose }: { item: ChecklistItem; onClose(): void }): ReactNode {
  const { t } = useTexts();
  const { editPlan } = useRuntime();
  const message = t('checklist.deleted', { title: itemTitle(t, item) });
  useAnnouncement(message);

  function undo(): void {
    const { id, exemption: _, ...data } = item;
    editPlan(putItem(id, data), planIdOf(item));
    onClose();
  }

  return (
    <View style={layout.row}>
      <AppText size="small" numberOfLines={2} style={layout.fill}>
        {message}
      </AppText>
      <Button look="link" icon="arrow-undo-outline" label={t('checklist.undo')} onPress={undo} />
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
