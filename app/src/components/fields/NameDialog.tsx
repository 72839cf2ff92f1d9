import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { TextField } from './TextField';
import { useGuardedText } from './useGuardedText';

interface Props {
  title: string;
  label: string;
  field: 'planName' | 'itemTitle';
  initial: string;
  /** Not called for an unchanged name, which may be a default that follows the language. */
  onSave(name: string): void;
  onClose(): void;
}

export function NameDialog({ title, label, field, initial, onSave, onClose }: Props): ReactNode {
  const { t } = useTexts();
  const text = useGuardedText(field, initial, (name) => {
    if (name !== initial) onSave(name);
    onClose();
  });
  return (
    <Dialog hasField title={title} onClose={onClose}>
      <TextField label={label} autoFocus {...text} />
      <Button label={t('common.save')} onPress={text.onSubmitEditing} />
      <Button look="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
