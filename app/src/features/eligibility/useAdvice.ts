import { answersOf, assessEligibility, type Eligibility, type PlanData } from '@bidtayaar/core';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';

type Advice = Eligibility & PlanData;

// Every card asks on every keystroke, and one assessment serves them all.
const assessed = new WeakMap<PlanData, Advice>();

function adviceFor(answers: PlanData): Advice {
  const advice = assessed.get(answers) ?? { ...answers, ...assessEligibility(answers) };
  assessed.set(answers, advice);
  return advice;
}

/** One part of the advice. Most keystrokes change none of it, and then its card is not redrawn. */
export function useAdvice<Part>(select: (advice: Advice) => Part): Part {
  return useSaved(useShallow((state) => select(adviceFor(answersOf(activePlan(state)).plan))));
}
