import { OFFICIAL_SITES } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SiteButton } from '../../components/SiteButton';
import { Tag } from '../../components/Tag';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme';

export function PortalStepsScreen(): ReactNode {
  const { t, legal } = useTexts();
  const steps = t('portal.steps', legal).split('\n');
  return (
    <Screen title={t('tools.PortalSteps.title')}>
      <AppText>{t('portal.intro')}</AppText>
      <Card>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Tag tone="info" label={String(index + 1)} />
            <AppText style={layout.fill}>{step}</AppText>
          </View>
        ))}
      </Card>
      <SiteButton site={OFFICIAL_SITES.gem} label={t('portal.open')} />
      <Notice tone="good" text={t('portal.noCredentials')} />
      <Notice text={t('portal.independent')} />
      <Hint>{t('portal.helpdesk', legal)}</Hint>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm + space.xs },
});
