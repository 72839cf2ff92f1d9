import type { DocumentKey } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { SiteButton } from '../../../components/SiteButton';
import { useTexts } from '../../../i18n/texts';
import { DOCUMENT_SITES, guidanceFor } from '../guidance';
import { useAdvice } from '../useAdvice';

const PARTS = ['why', 'whose', 'ready', 'cost'] as const;

export function DocumentGuide({ document }: { document: DocumentKey }): ReactNode {
  const texts = useTexts();
  const firm = useAdvice(({ offering, businessKind, needs }) => ({
    offering,
    businessKind,
    need: needs[document],
  }));
  const guidance = guidanceFor(texts, document, firm);
  return (
    <View style={layout.stack}>
      {PARTS.map((part) => (
        <View key={part}>
          <AppText size="small" color="heading" bold>
            {texts.t(`documents.${part}`)}
          </AppText>
          <AppText size="small">{guidance[part]}</AppText>
        </View>
      ))}
      <View>
        {DOCUMENT_SITES[document].map((site) => (
          <SiteButton key={site} site={site} />
        ))}
      </View>
    </View>
  );
}
