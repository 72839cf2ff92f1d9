import {
  answersOf,
  assessEligibility,
  CASES,
  checklistOf,
  FIGURE_RULES,
  formatRupees,
  formatWholeRupees,
  maskContacts,
  nextStep,
  ownRevenue,
  weighEffort,
  workOutPricing,
  type Answers,
  type Eligibility,
  type Figure,
  type FigureName,
  type Plan,
  type PlanData,
} from '@bidtayaar/core';
import type { Texts } from '../../i18n/texts';
import {
  effortFindings,
  pricingFindings,
  revenueFindings,
  revenueRange,
  type Findings,
} from '../../wording/calculators';
import { formatDay } from '../../wording/dates';
import { categoryName, categoryReasons, readinessText } from '../../wording/eligibility';
import { itemTitle, nextStepText } from '../../wording/plans';
import { figureValueText } from '../../wording/problems';

export interface Section {
  title?: string;
  lines: string[];
}

/** A line for each figure that the owner gave, in the order of the fields. */
function inputLines({ t }: Texts, input: Partial<Record<FigureName, Figure>>): string[] {
  return (Object.keys(FIGURE_RULES) as FigureName[]).flatMap((name) => {
    const figure = input[name];
    return typeof figure === 'number'
      ? `${t(`fields.${name}.label`)}: ${figureValueText(t, name, figure)}`
      : [];
  });
}

function findingLines({ rows, warnings, notes }: Findings): string[] {
  return [...rows.map((row) => row.join(': ')), ...warnings, ...notes];
}

function eligibilityLines(texts: Texts, answers: PlanData, eligibility: Eligibility): string[] | null {
  const { t } = texts;
  const size = categoryName(texts, eligibility.category);
  if (!size) return null;
  return [
    ...inputLines(texts, answers),
    ...(answers.offering
      ? [`${t('eligibility.offeringQuestion')} ${t(`eligibility.offering.${answers.offering}`)}`]
      : []),
    ...(answers.businessKind
      ? [`${t('eligibility.kindQuestion')} ${t(`eligibility.kind.${answers.businessKind}`)}`]
      : []),
    `${t('eligibility.resultTitle')}: ${size}`,
    ...categoryReasons(t, eligibility),
    t(`benefits.access.${eligibility.benefits}`),
    t('eligibility.certificateGoverns'),
  ];
}

function documentLines({ t }: Texts, eligibility: Eligibility): string[] {
  const missing = eligibility.missing.map(
    (key) => `- ${t(`documents.${key}.name`)}: ${t(`documents.need.${eligibility.needs[key]}`)}`,
  );
  return [...(missing.length > 0 ? missing : [t('report.none')]), readinessText(t, eligibility)];
}

function revenueLines(texts: Texts, answers: Answers): string[] | null {
  const { t } = texts;
  const revenue = ownRevenue(answers.revenue);
  if (!revenue) return null;
  return [
    ...inputLines(texts, answers.revenue),
    `${t('revenue.resultTitle')}: ${revenueRange(t, revenue)}`,
    ...CASES.map((which) => `- ${t(`revenue.${which}`)}: ${formatWholeRupees(revenue[which].annual)}`),
    ...findingLines(revenueFindings(texts, revenue)),
  ];
}

function pricingLines(texts: Texts, answers: Answers): string[] | null {
  const { t } = texts;
  const pricing = workOutPricing(answers.pricing).result;
  if (!pricing) return null;
  return [
    ...inputLines(texts, answers.pricing),
    `${t('pricing.targetPrice')}: ${formatRupees(pricing.targetPrice)} (${t('pricing.beforeGst')})`,
    ...findingLines(pricingFindings(t, pricing)),
  ];
}

function effortLines(texts: Texts, answers: Answers): string[] | null {
  const { t } = texts;
  const { result, verdict } = weighEffort(answers);
  if (!result) return null;
  return [
    ...inputLines(texts, answers.effort),
    `${t('effort.resultTitle')} ${t(`effort.verdict.${verdict}`)}`,
    ...CASES.map((which) => `${t(`effort.net.${which}`)}: ${formatWholeRupees(result.net[which])}`),
    ...findingLines(effortFindings(t, result)),
  ];
}

export function reportSections(texts: Texts, plan: Plan, name: string, now: number): Section[] {
  const { t, legal } = texts;
  const answers = answersOf(plan);
  const eligibility = assessEligibility(answers.plan);
  const { remaining } = checklistOf(plan);
  const step = nextStep(plan);
  const unfilled = [t('common.notCalculated')];
  const masked = (ownWords: string): string => maskContacts(ownWords, t('report.hidden'));
  const nextSteps = [
    ...(step.kind === 'report' ? [] : [masked(nextStepText(t, step))]),
    ...(remaining.some((item) => item.key === 'register') ? [t('report.register', legal)] : []),
  ];

  return [
    { title: t('report.heading'), lines: [masked(name), formatDay(t, now)] },
    {
      title: t('tools.Eligibility.title'),
      lines: [
        ...(eligibilityLines(texts, answers.plan, eligibility) ?? unfilled),
        t('eligibility.limitsSource', legal),
      ],
    },
    { title: t('documents.title'), lines: documentLines(texts, eligibility) },
    { title: t('tools.Revenue.title'), lines: revenueLines(texts, answers) ?? unfilled },
    { title: t('tools.Pricing.title'), lines: pricingLines(texts, answers) ?? unfilled },
    { title: t('tools.Effort.title'), lines: effortLines(texts, answers) ?? unfilled },
    {
      title: t('checklist.title'),
      lines: [
        t('checklist.remaining', { count: remaining.length }),
        ...remaining.map(
          (item) => `- ${masked(itemTitle(t, item))}${item.exemption ? ` (${t('common.optional')})` : ''}`,
        ),
      ],
    },
    {
      title: t('report.nextSteps'),
      lines: nextSteps.length > 0 ? nextSteps.map((line) => `- ${line}`) : [t('report.none')],
    },
    { lines: [t('app.rulesChecked', legal), t('app.disclaimer')] },
  ];
}

/** WhatsApp sets text between stars in bold, and it still reads as a heading anywhere else. */
export function reportText(sections: Section[]): string {
  return sections
    .map(({ title, lines }) => [...(title ? [`*${title}*`] : []), ...lines].join('\n'))
    .join('\n\n');
}
