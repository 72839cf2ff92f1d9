import { readText, type TextField } from '@bidtayaar/core';
import { useState } from 'react';
import { useTexts } from '../../i18n/texts';
import { textError } from '../../wording/problems';

interface GuardedText {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

/** Props for a one-line text field. Refused text stays in the field with its warning, and is never handed on. */
export function useGuardedText(
  field: TextField,
  initial: string,
  onAccept: (text: string) => void,
): GuardedText {
  const [value, onChangeText] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const { t } = useTexts();

  function onSubmitEditing(): void {
    const reading = readText(field, value);
    setTried(!reading.ok);
    if (!reading.ok) return;
    onChangeText('');
    onAccept(reading.text);
  }

  return { value, error: textError(t, field, value, wasTried), onChangeText, onSubmitEditing };
}
