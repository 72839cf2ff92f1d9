import type { ReactNode } from 'react';
import { AppText, Hint } from '../../../components/AppText';
import { ResultCard } from '../../../components/results/ResultCard';
import { useTexts } from '../../../i18n/texts';
import { categoryName, categoryReasons, measureName } from '../../../wording/eligibility';
import { useAdvice } from '../useAdvice';
import { Gauge } from './Gauge';

export function CategoryResult(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const eligibility = useAdvice((advice) => advice);
  const { category, gaps, standings } = eligibility;
  return (
    <ResultCard
      title={t('eligibility.resultTitle')}
      headline={categoryName(texts, category)}
      gaps={gaps}
      tone={category === 'above' ? 'caution' : 'info'}
    >
      {category !== 'none' && (
        <>
          <AppText>{categoryReasons(t, eligibility).join(' ')}</AppText>
          {standings.map((standing) => (
            <Gauge
              key={standing.measure}
              label={measureName(t, standing)}
              measure={standing.measure}
              value={standing.value}
              category={category}
            />
          ))}
          <Hint>{t('eligibility.certificateGoverns')}</Hint>
        </>
      )}
    </ResultCard>
  );
}
