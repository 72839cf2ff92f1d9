import { useContext, useRef, useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import { FieldInUseContext } from '../screen/FormScroll';

interface FieldFocus {
  /** Props for the view to keep above the keyboard: the input with its label and hint. */
  frame: ViewProps & { ref: RefObject<View | null> };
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

  // The field grows when an error or the unit chips appear.
  function onLayout(): void {
    if (isFocused) setFieldInUse?.(field.current);
  }

  return { frame: { ref: field, collapsable: false, onLayout }, isFocused, setFocused };
}
