import type { FigureName } from '@bidtayaar/core';
import { createContext, useState, type ReactNode } from 'react';

type FieldSlot = [FigureName | null, (name: FigureName | null) => void];
const NO_FIELD: FieldSlot = [null, (): void => undefined];

/** The unit chips stay with the field used last. Hiding them on blur would move the page under a finger. */
export const LastFieldContext = createContext(NO_FIELD);

/** The field being typed in, whose half-finished text is no mistake yet. */
export const TypingContext = createContext(NO_FIELD);

/** What a tool's fields and its result card need to know of each other. */
export function FigureForm({ children }: { children: ReactNode }): ReactNode {
  const [last, setLast] = useState<FigureName | null>(null);
  const [typing, setTyping] = useState<FigureName | null>(null);
  return (
    <LastFieldContext value={[last, setLast]}>
      <TypingContext value={[typing, setTyping]}>{children}</TypingContext>
    </LastFieldContext>
  );
}
