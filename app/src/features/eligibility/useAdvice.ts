import { answersOf, assessEligibility, type Eligibility, type PlanData } from '@bidtayaar/core';
import { useShallow } from 'zustand/react/shallow';
import { useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';

/** One part of the advice. Most keystrokes change none of it, and then its card is not redrawn. */
export function useAdvice<Part>(select: (advice: Eligibility & PlanData) => Part): Part {
  return useSaved(
    useShallow((state) => {
      const answers = answersOf(activePlan(state)).plan;
      return select({ ...answers, ...assessEligibility(answers) });
    }),
  );
}
