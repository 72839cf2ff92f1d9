import { useFocusEffect } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/texts';
import { useRuntime, useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';
import { space } from '../../theme';
import { planName } from '../../wording/plans';
import { ReportActions } from './ReportActions';
import { reportSections, reportText } from './reportText';

export function ReportScreen(): ReactNode {
  const texts = useTexts();
  const { now } = useRuntime().services;
  const plans = useSaved((state) => state.plans);
  const plan = useSaved(activePlan);

  // A tab stays mounted for days, so the report takes its date each time it is opened.
  const [openedAt, setOpenedAt] = useState(now);
  useFocusEffect(useCallback(() => setOpenedAt((last) => (isSameDay(last, now()) ? last : now())), [now]));

  const sections = reportSections(texts, plan, planName(texts.t, plan, plans), openedAt);
  return (
    <Screen title={texts.t('report.title')} isTab footer={<ReportActions report={reportText(sections)} />}>
      <View testID="report" style={[layout.card, styles.sheet]}>
        {sections.map(({ title, lines }, index) => (
          <View key={index} style={[styles.section, index > 0 && layout.divided]}>
            {title !== undefined && (
              <AppText role="heading" bold color="heading">
                {title}
              </AppText>
            )}
            <AppText size="small" color={title ? 'text' : 'muted'}>
              {lines.join('\n')}
            </AppText>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingVertical: space.xs },
  section: { paddingVertical: space.sm + space.xs },
});
