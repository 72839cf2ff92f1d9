import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterFirstPaint } from '../../../components/AfterFirstPaint';
import { Heading } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { ExpiredNotice } from '../../../components/SignInNotice';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Brand } from '../../../components/screen/Brand';
import { FormScroll } from '../../../components/screen/FormScroll';
import { useIsRoomy } from '../../../components/useIsRoomy';
import { useTexts } from '../../../i18n/texts';
import { GUIDES, TOOLS } from '../../../navigation/routes';
import { useSaved } from '../../../store/hooks';
import { activePlan } from '../../../store/state';
import { space } from '../../../theme';
import { planName } from '../../../wording/plans';
import { NextStepBanner } from '../components/NextStepBanner';
import { PlanCard } from '../components/PlanCard';
import { ToolCard } from '../components/ToolCard';
import { cardResult } from '../toolCards';

/** Home alone has a pale top, which needs a dark status bar. */
function DarkStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="dark" />;
}

export function HomeScreen(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const plans = useSaved((state) => state.plans);
  const plan = useSaved(activePlan);
  const isTile = useIsRoomy();

  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <DarkStatusBar />
      <FormScroll>
        <View style={layout.row}>
          <Brand />
          <IconButton
            icon="settings-outline"
            color="heading"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <Notice text={t('app.disclaimerShort')} />
        <ExpiredNotice />
        <NextStepBanner plan={plan.id in plans ? plan : null} />
        <PlanCard plan={plan} name={planName(t, plan, plans)} />
        <Heading>{t('home.yourTools')}</Heading>
        <View style={styles.tiles}>
          {TOOLS.map((tool) => (
            <ToolCard key={tool} screen={tool} result={cardResult(texts, plan, tool)} isTile={isTile} />
          ))}
          <AfterFirstPaint>
            {GUIDES.map((guide) => (
              <ToolCard key={guide} screen={guide} isTile={isTile} />
            ))}
          </AfterFirstPaint>
        </View>
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm + space.xs, marginTop: -space.sm },
});
