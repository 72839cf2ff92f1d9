import { characterCount, LANGUAGES, TEXT_LIMITS } from '@bidtayaar/core';
import {
  CONTACT_METHODS,
  HELP_TYPES,
  helpSubmissionSchema,
  readContact,
  type HelpRequest,
} from '@bidtayaar/core/api';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/fields/Checkbox';
import { Choices } from '../../../components/fields/Choices';
import { TextField } from '../../../components/fields/TextField';
import { FailureNotice, Notice } from '../../../components/Notice';
import { SignInNotice } from '../../../components/SignInNotice';
import { Tag } from '../../../components/Tag';
import { showToast } from '../../../components/toasts';
import { useTask } from '../../../components/useTask';
import { LANGUAGE_PACKS } from '../../../i18n/languages';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { textError } from '../../../wording/problems';
import { useHelpDraft } from '../useHelpDraft';
import { PickerField } from './PickerField';

const CONTACT_FIELDS = {
  phone: { label: 'help.phone', error: 'help.badPhone', keypad: 'tel' },
  email: { label: 'signIn.email', error: 'signIn.badEmail', keypad: 'email' },
} as const;

const DETAILS = ['type', 'name', 'contactValue', 'district', 'language', 'note'] as const;

interface Props {
  isSignedIn: boolean;
  onSent(request: HelpRequest): void;
}

export function HelpForm({ isSignedIn, onSent }: Props): ReactNode {
  const { t } = useTexts();
  const { cloud, services } = useRuntime();
  const { draft, change, clear } = useHelpDraft();
  const task = useTask();
  const [consent, setConsent] = useState(false);
  const [outcome, setOutcome] = useState<'invalid' | 'alreadySent' | null>(null);

  const wasTried = outcome === 'invalid';
  const contact = CONTACT_FIELDS[draft.contactMethod];
  const isContactBad = wasTried && !readContact(draft.contactMethod, draft.contactValue);
  const fields = {
    name: { label: t('help.name'), error: textError(t, 'name', draft.name, wasTried) },
    contact: { label: t(contact.label), error: isContactBad ? t(contact.error) : undefined },
    district: { label: t('help.district'), error: textError(t, 'district', draft.district, wasTried) },
    note: { label: t('help.note'), error: textError(t, 'note', draft.note, wasTried) },
  };
  const toCorrect = Object.values(fields).flatMap(({ label, error }) => (error ? label : []));

  async function submit(): Promise<void> {
    const { success, output } = v.safeParse(helpSubmissionSchema, { ...draft, consent });
    setOutcome(success ? null : 'invalid');
    if (!success) return;
    const request = await cloud().authorised((token) => cloud().api.submitHelp(token, output));
    onSent(request);
    setConsent(false);
    if (DETAILS.every((detail) => request[detail] === output[detail])) {
      clear();
      showToast(t('help.submitted'));
    } else {
      // A try that timed out got through after all. What was typed since stays, as a new draft.
      change({ id: services.newId() });
      setOutcome('alreadySent');
    }
  }

  return (
    <Card>
      <Choices
        question={t('help.typeQuestion')}
        options={HELP_TYPES}
        labelOf={(type) => t(`help.type.${type}`)}
        chosen={draft.type}
        onChoose={(type) => change({ type })}
      />
      <TextField
        {...fields.name}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        autoComplete="name"
      />
      <PickerField
        label={t('help.contactMethod')}
        options={CONTACT_METHODS}
        labelOf={(method) => t(`help.method.${method}`)}
        chosen={draft.contactMethod}
        onChoose={(contactMethod) => change({ contactMethod })}
      />
      <TextField
        {...fields.contact}
        value={draft.contactValue}
        onChangeText={(contactValue) => change({ contactValue })}
        inputMode={contact.keypad}
        autoComplete={contact.keypad}
        autoCapitalize="none"
      />
      <TextField
        {...fields.district}
        value={draft.district}
        onChangeText={(district) => change({ district })}
      />
      <PickerField
        label={t('help.language')}
        options={LANGUAGES}
        labelOf={(language) => LANGUAGE_PACKS[language].name}
        chosen={draft.language}
        onChoose={(language) => change({ language })}
      />
      <TextField
        {...fields.note}
        multiline
        value={draft.note}
        onChangeText={(note) => change({ note })}
        beside={<Tag label={t('common.optional')} />}
        hint={t('help.noteHint', { used: characterCount(draft.note), max: TEXT_LIMITS.note })}
      />
      <Checkbox label={t('help.consent')} isChecked={consent} onChange={setConsent}>
        <AppText size="small">{t('help.consent')}</AppText>
      </Checkbox>
      {wasTried && toCorrect.length > 0 && (
        <Notice tone="error" text={t('common.toCorrect', { fields: toCorrect.join(', ') })} />
      )}
      {outcome === 'alreadySent' && <Notice tone="caution" text={t('help.alreadySent')} />}
      {isSignedIn ? <FailureNotice error={task.error} /> : <SignInNotice text={t('help.signInFirst')} />}
      <Button
        label={t('help.submit')}
        disabled={!consent || !isSignedIn}
        busy={task.busy}
        onPress={() => task.run(submit)}
      />
    </Card>
  );
}
