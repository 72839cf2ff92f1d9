import {
  answersOf,
  assessEligibility,
  ownRevenue,
  weighEffort,
  workOutPricing,
  type Plan,
} from '@bidtayaar/core';
import type { IconName } from '../../components/Icon';
import type { Texts } from '../../i18n/texts';
import type { Guide, Tool } from '../../navigation/routes';
import type { Tone } from '../../theme';
import { pricingSummary, revenueRange } from '../../wording/calculators';
import { categoryName } from '../../wording/eligibility';

export const CARD_ART: Record<Tool | Guide, { name: IconName; tone: Tone }> = {
  Eligibility: { name: 'storefront-outline', tone: 'info' },
  Revenue: { name: 'bar-chart-outline', tone: 'teal' },
  Pricing: { name: 'pricetag-outline', tone: 'caution' },
  Effort: { name: 'time-outline', tone: 'violet' },
  Learn: { name: 'book-outline', tone: 'good' },
  PortalSteps: { name: 'footsteps-outline', tone: 'info' },
};

/** Each tool's current result in a few words, or null while it has none. */
export function toolResults(texts: Texts, plan: Plan): Record<Tool, string | null> {
  const { t } = texts;
  const answers = answersOf(plan);
  const { category, toGet } = assessEligibility(answers.plan);
  const size = categoryName(texts, category);
  const revenue = ownRevenue(answers.revenue);
  const pricing = workOutPricing(answers.pricing).result;
  const effort = weighEffort(answers);
  return {
    Eligibility:
      size && toGet.length > 0 ? `${size}\n${t('documents.toGet', { count: toGet.length })}` : size,
    Revenue: revenue && revenueRange(t, revenue),
    Pricing: pricing && pricingSummary(t, pricing),
    Effort: effort.result && t(`effort.verdict.${effort.verdict}`),
  };
}
