import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Points } from '../../components/Points';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/texts';

const SECTIONS = [
  { key: 'what', icon: 'cart-outline', tone: 'info' },
  { key: 'who', icon: 'people-outline', tone: 'teal' },
  { key: 'orders', icon: 'cube-outline', tone: 'violet' },
  { key: 'costs', icon: 'wallet-outline', tone: 'good' },
  { key: 'pitfalls', icon: 'warning-outline', tone: 'caution' },
] as const;

export function LearnScreen(): ReactNode {
  const { t, legal } = useTexts();
  const navigation = useNavigation();
  return (
    <Screen title={t('tools.Learn.title')}>
      {SECTIONS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <View style={layout.row}>
            <IconChip name={icon} tone={tone} />
            <Heading>{t(`learn.${key}.title`)}</Heading>
          </View>
          <Points size="body" points={t(`learn.${key}.body`, legal).split('\n')} />
        </Card>
      ))}
      <Hint>{t('app.rulesChecked', legal)}</Hint>
      <Button
        label={t('common.next', { screen: t('tools.PortalSteps.title') })}
        onPress={() => navigation.navigate('PortalSteps')}
      />
    </Screen>
  );
}
