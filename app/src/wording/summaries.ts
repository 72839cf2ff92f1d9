import {
  answersOf,
  assessEligibility,
  estimateRevenue,
  formatPercent,
  formatRupees,
  weighEffort,
  workOutPricing,
  type Plan,
} from '@bidtayaar/core';
import type { Texts } from '../i18n/texts';
import type { Tool } from '../navigation/routes';
import { revenueRange } from './calculators';
import { categoryName } from './eligibility';

/** A tool's result in a few words, or null while it has none. */
export function toolSummary(texts: Texts, plan: Plan, tool: Tool): string | null {
  const { t } = texts;
  const answers = answersOf(plan);
  switch (tool) {
    case 'Eligibility':
      return categoryName(texts, assessEligibility(answers.plan).category);
    case 'Revenue': {
      const { result } = estimateRevenue(answers.revenue);
      const mark = answers.revenue.isDefault ? `${t('common.example')}: ` : '';
      return result && mark + revenueRange(t, result);
    }
    case 'Pricing': {
      const { result } = workOutPricing(answers.pricing);
      // A loss at the quote matters more than the price that the owner hoped for.
      if (result?.quote?.isLoss)
        return `${t('pricing.marginAtQuote')}: ${formatPercent(result.quote.marginPct)}`;
      return result && `${t('pricing.targetPrice')}: ${formatRupees(result.targetPrice)}`;
    }
    case 'Effort': {
      const { result, verdict } = weighEffort(answers);
      return result && t(`effort.verdict.${verdict}`);
    }
  }
}
