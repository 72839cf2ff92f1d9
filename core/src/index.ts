export {
  FIGURE_RULES,
  figureText,
  numberOf,
  readFigure,
  type Figure,
  type FigureName,
  type FigureProblem,
  type Gap,
} from './amounts/figures';
export * from './amounts/format';
export { parseAmount, withUnitWord } from './amounts/parse';
export * from './calculators/effort';
export * from './calculators/pricing';
export * from './calculators/revenue';
export * from './eligibility/assess';
export * from './eligibility/business';
export * from './eligibility/classify';
export * from './eligibility/documents';
export * from './languages';
export * from './plans/checklist';
export * from './plans/checklistEdits';
export * from './plans/newestWins';
export * from './plans/nextStep';
export * from './plans/plan';
export * from './plans/records';
export { isStepItem, type StepKey } from './plans/steps';
export * from './rules/gst';
export * from './rules/marketplace';
export * from './rules/msme';
export * from './rules/official';
export * from './text/freeText';
export * from './text/identifiers';
export * from './text/maskContacts';
export * from './text/normalise';
