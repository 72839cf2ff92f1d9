import {
  FIGURE_RULES,
  figureOf,
  figureText,
  setFigure,
  readFigure,
  withUnitWord,
  type Figure,
  type FigureName,
  type FigureProblem,
} from '@bidtayaar/core';
import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { useRuntime, useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';
import { fieldText, readBack } from '../../wording/amounts';
import { figureProblemText } from '../../wording/problems';
import { Tag } from '../Tag';
import { LastFieldContext, TypingContext } from './FigureForm';
import { TextField } from './TextField';
import { UnitChips } from './UnitChips';

// More typing cannot mend these, so they need not wait until the field is left.
const SHOWN_AT_ONCE: FigureProblem[] = [
  'empty',
  'negative',
  'range',
  'notWhole',
  'tooLarge',
  'tooLong',
  'identifier',
];

interface Props {
  name: FigureName;
  isOptional?: boolean;
  /** An error that comes from how this figure stands to another. */
  conflict?: string;
  beside?: ReactNode;
  autoFocus?: boolean;
}

/** The field for one of the plan's figures. It leaves typed text alone and reads the value back under it. */
export function FigureField({ name, isOptional, conflict, beside, autoFocus }: Props): ReactNode {
  const { editPlan } = useRuntime();
  const figure = useSaved((state) => figureOf(activePlan(state), name));
  const { t } = useTexts();
  const [lastField, setLastField] = useContext(LastFieldContext);
  const [typingIn, setTypingIn] = useContext(TypingContext);
  const isTyping = typingIn === name;
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<{ text: string; figure: Figure } | null>(null);
  const [wasLeft, setLeft] = useState(false);

  // What was typed stands for as long as it means the stored figure; sync may bring another.
  const text =
    typed && figureText(name, typed.figure) === figureText(name, figure)
      ? typed.text
      : fieldText(t, name, figure);

  // The chips read the text through a ref, so that a keystroke need not redraw them.
  const latestText = useRef(text);
  useEffect(() => {
    latestText.current = text;
  }, [text]);

  // Android's back button hides the keyboard without taking focus from the field.
  useEffect(() => {
    if (!isTyping) return;
    const watch = Keyboard.addListener('keyboardDidHide', () => setTypingIn(null));
    return (): void => watch.remove();
  }, [isTyping, setTypingIn]);

  function type(next: string): void {
    const reading = readFigure(name, next);
    setTyped({ text: next, figure: reading.figure });
    setTypingIn(name);
    editPlan(setFigure(name, reading.figure));
  }

  function addUnit(word: string): void {
    const next = withUnitWord(latestText.current, word);
    if (next !== latestText.current) type(next);
    input.current?.focus();
  }

  function shownProblem(): FigureProblem | null {
    const { problem } = readFigure(name, text);
    if (problem === 'empty' && (isOptional || !(typed || wasLeft))) return null;
    return problem && (!isTyping || SHOWN_AT_ONCE.includes(problem)) ? problem : null;
  }

  const { kind } = FIGURE_RULES[name];
  const problem = typeof figure === 'number' ? null : shownProblem();
  return (
    <TextField
      ref={input}
      label={t(`fields.${name}.label`)}
      hint={t(`fields.${name}.hint`)}
      reading={kind === 'money' && typeof figure === 'number' ? readBack(t, figure) : undefined}
      error={problem ? figureProblemText(t, name, problem) : conflict}
      prefix={kind === 'money' && !text.includes('₹') ? '₹' : undefined}
      suffix={kind === 'percent' && !text.includes('%') ? '%' : undefined}
      beside={isOptional ? <Tag label={t('common.optional')} /> : beside}
      value={text}
      onChangeText={type}
      onFocus={() => setLastField(name)}
      onBlur={() => {
        setLeft(true);
        if (isTyping) setTypingIn(null);
      }}
      enterKeyHint="done"
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
    >
      {kind === 'money' && lastField === name && <UnitChips onPick={addUnit} />}
    </TextField>
  );
}
