import { useContext, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { FieldInUseContext } from '../screen/FormScroll';

interface FieldFocus {
  /** For the view to keep above the keyboard: the input with its label and hint. */
  field: RefObject<View | null>;
  isFocused: boolean;
  setFocused(isFocused: boolean): void;
}

export function useFieldFocus(): FieldFocus {
  const setFieldInUse = useContext(FieldInUseContext);
  const field = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function setFocused(next: boolean): void {
    setIsFocused(next);
    setFieldInUse?.(next ? field.current : null);
  }

  return { field, isFocused, setFocused };
}
