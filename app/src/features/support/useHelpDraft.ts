import { containsIdentifier, plainForm, tidyText } from '@bidtayaar/core';
import { readContact, type HelpDraft } from '@bidtayaar/core/api';
import { useState } from 'react';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../../store/hooks';

interface Drafting {
  draft: HelpDraft;
  change(values: Partial<HelpDraft>): void;
  clear(): void;
}

// Room for a note that still needs trimming, but not for a paste that storage could not read back.
const LONGEST_KEPT = 10_000;

/** If the guard refuses the text, each word with a digit is starred out and the rest is kept. */
function withoutIdentifiers(typed: string): string {
  const text = typed.slice(0, LONGEST_KEPT);
  if (!containsIdentifier(tidyText(text))) return text;
  return text.replace(/\S+/g, (word) => (/\d/.test(plainForm(word)) ? '***' : word));
}

function storable(draft: HelpDraft): HelpDraft {
  const { contactMethod, contactValue } = draft;
  return {
    ...draft,
    name: withoutIdentifiers(draft.name),
    district: withoutIdentifiers(draft.district),
    note: withoutIdentifiers(draft.note),
    contactValue: readContact(contactMethod, contactValue) ? contactValue : withoutIdentifiers(contactValue),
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
