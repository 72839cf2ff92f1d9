import { blankPlan, withRecords } from '../src';

export const rupees = (count) => Math.round(count * 100);
export const lakh = (count) => rupees(count * 1e5);
export const crore = (count) => rupees(count * 1e7);

export const PLAN_ID = '00000000-0000-4000-8000-000000000001';
export const edit = (plan, ...edits) =>
  edits.reduce((next, each) => withRecords(next, each(next, 1000)), plan);
export const planWith = (...edits) => edit(blankPlan(PLAN_ID), ...edits);
export const seeded = { seed: 20270107, numRuns: 500 };
