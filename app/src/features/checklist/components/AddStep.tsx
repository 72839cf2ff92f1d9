import { addItem } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { useGuardedText } from '../../../components/fields/useGuardedText';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';

export function AddStep({ hasOwnSteps, onAdded }: { hasOwnSteps: boolean; onAdded(): void }): ReactNode {
  const { t } = useTexts();
  const { editPlan, services } = useRuntime();
  const text = useGuardedText('itemTitle', '', (title) => {
    editPlan(addItem(services.newId(), title));
    onAdded();
  });
  return (
    <TextField
      label={t('checklist.newStep')}
      hint={hasOwnSteps ? undefined : t('checklist.empty')}
      action={<Button label={t('checklist.add')} onPress={text.onSubmitEditing} />}

      {...text}
    />
  );
}
