import type { ReactNode } from 'react';
import { Heading, Hint } from '../../../components/AppText';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/texts';
import { GUIDES, TOOLS } from '../../../navigation/routes';
import { useSaved } from '../../../store/hooks';
import { activePlan } from '../../../store/state';
import { ToolCard } from '../components/ToolCard';
import { cardResult } from '../toolCards';

export function ToolsScreen(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const plan = useSaved(activePlan);
  return (
    <Screen title={t('tabs.Tools')} isTab>
      <Hint>{t('tools.intro')}</Hint>
      {TOOLS.map((tool) => (
        <ToolCard key={tool} screen={tool} result={cardResult(texts, plan, tool)} />
      ))}
      <Heading>{t('home.guides')}</Heading>
      {GUIDES.map((guide) => (
        <ToolCard key={guide} screen={guide} />
      ))}
    </Screen>
  );
}
