import { answersOf, assessEligibility, type Plan } from '@bidtayaar/core';
import type { IconName } from '../../components/Icon';
import type { Texts } from '../../i18n/texts';
import type { Guide, Tool } from '../../navigation/routes';
import type { Tone } from '../../theme';
import { toolSummary } from '../../wording/summaries';

export const CARD_ART: Record<Tool | Guide, { name: IconName; tone: Tone }> = {
  Eligibility: { name: 'storefront-outline', tone: 'info' },
  Revenue: { name: 'bar-chart-outline', tone: 'teal' },
  Pricing: { name: 'pricetag-outline', tone: 'caution' },
  Effort: { name: 'time-outline', tone: 'violet' },
  Learn: { name: 'book-outline', tone: 'good' },
  PortalSteps: { name: 'footsteps-outline', tone: 'info' },
};

/** What a tool's card says of its result. Revenue examples are not the owner's result. */
export function cardResult(texts: Texts, plan: Plan, tool: Tool): string | null {
  const answers = answersOf(plan);
  if (tool === 'Revenue' && answers.revenue.isDefault) return null;
  const summary = toolSummary(texts, plan, tool);
  const count = tool === 'Eligibility' ? assessEligibility(answers.plan).toGet.length : 0;
  return summary && count > 0 ? `${summary}\n${texts.t('documents.toGet', { count })}` : summary;
}
