import * as v from 'valibot';
import { containsIdentifier } from './identifiers';
import { characterCount, tidyLine, tidyText } from './normalise';

export const TEXT_LIMITS = { itemTitle: 120, planName: 60, name: 80, district: 80, note: 500 } as const;
export type TextField = keyof typeof TEXT_LIMITS;
type TextProblem = 'empty' | 'tooLong' | 'identifier';
type TextReading = { ok: true; text: string } | { ok: false; reason: TextProblem };

/** The one gate that free text passes before it is saved, on the phone and on the server. */
export function readText(field: TextField, typed: string): TextReading {
  const text = field === 'note' ? tidyText(typed) : tidyLine(typed);
  if (text === '' && field !== 'note') return { ok: false, reason: 'empty' };
  const limit = TEXT_LIMITS[field];
  if (text.length > limit && characterCount(text) > limit) return { ok: false, reason: 'tooLong' };
  if (containsIdentifier(text)) return { ok: false, reason: 'identifier' };
  return { ok: true, text };
}

export function textSchema(field: TextField): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const reading = readText(field, dataset.value);
      if (reading.ok) return reading.text;
      addIssue({ message: reading.reason });
      return NEVER;
    }),
  );
}
