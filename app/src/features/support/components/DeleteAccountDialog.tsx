import { plainForm } from '@bidtayaar/core';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/Dialog';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { useTask } from '../../../components/useTask';
import en from '../../../i18n/locales/en.json';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { failureText } from '../../../wording/problems';

// Always accepted, since the phone may have no keyboard for the app's language.
const ENGLISH_WORD = en.privacy.deleteWord;

function comparable(word: string): string {
  return plainForm(word).normalize().trim().toLowerCase();
}

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTexts();
  const { cloud } = useRuntime();
  const task = useTask();
  const [typed, setTyped] = useState('');
  const word = t('privacy.deleteWord');
  return (
    <ConfirmDialog
      hasField
      title={t('privacy.delete')}
      body={t('privacy.deleteBody')}
      confirmLabel={t(task.error ? 'common.retry' : 'privacy.deleteConfirm')}
      disabled={![word, ENGLISH_WORD].map(comparable).includes(comparable(typed))}
      busy={task.busy}
      onConfirm={() => task.run(cloud().deleteAccount)}
      onClose={onClose}
    >
      <TextField
        label={t('privacy.deletePrompt', { word })}
        hint={word === ENGLISH_WORD ? undefined : t('privacy.deleteInEnglish', { word: ENGLISH_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {task.error !== null && (
        <Notice tone="error" text={`${failureText(t, task.error)} ${t('privacy.nothingCleared')}`} />
      )}
    </ConfirmDialog>
  );
}
