import { readText } from '@bidtayaar/core';
import { readContact, type HelpDraft } from '@bidtayaar/core/api';
import { useState } from 'react';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';

interface Drafting {
  draft: HelpDraft;
  change(values: Partial<HelpDraft>): void;
  clear(): void;
}

/** The draft as it may be stored: without what the guard refuses. */
function storable(draft: HelpDraft): HelpDraft {
  const keep = (field: 'name' | 'district' | 'note'): string =>
    readText(field, draft[field]).ok ? draft[field] : '';
  const { contactMethod, contactValue } = draft;
  const isContactSafe =
    readContact(contactMethod, contactValue) !== null || readText('name', contactValue).ok;
  return {
    ...draft,
    name: keep('name'),
    district: keep('district'),
    note: keep('note'),
    contactValue: isContactSafe ? contactValue : '',
  };
}

/** The form's text, which outlasts going offline, going to sign in and closing the app. */
export function useHelpDraft(): Drafting {
  const { language } = useTexts();
  const { store, services } = useRuntime();

  const blank = (): HelpDraft => ({
    id: services.newId(),
    type: 'guidance',
    name: '',
    contactMethod: 'phone',
    contactValue: '',
    district: '',
    language,
    note: '',
  });
  const [draft, setDraft] = useState(() => store.getState().helpDraft ?? blank());

  return {
    draft,
    change(values): void {
      const next = { ...draft, ...values };
      setDraft(next);
      store.setState({ helpDraft: storable(next) });
    },
    clear(): void {
      setDraft(blank());
      store.setState({ helpDraft: null });
    },
  };
}
