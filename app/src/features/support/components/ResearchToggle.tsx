import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { FailureNotice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime, useSaved } from '../../../store/hooks';
import { colors, corners, sizes, space } from '../../../theme';

/** Drawn here because the platform's switch moves at the touch, and this one must wait for the server. */
export function ResearchToggle(): ReactNode {
  const { t } = useTexts();
  const { cloud } = useRuntime();
  const task = useTask();
  const isOn = useSaved((state) => state.account?.researchConsent ?? false);
  return (
    <Card>
      <Touchable
        role="switch"
        aria-label={t('privacy.research')}
        aria-checked={isOn}
        aria-busy={task.busy}
        disabled={task.busy}
        onPress={() => task.run(() => cloud().setResearchConsent(!isOn))}
        style={layout.row}
      >
        <AppText bold color="heading" style={layout.fill}>
          {t('privacy.research')}
        </AppText>
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.knob} />
        </View>
      </Touchable>
      <Hint>{t('privacy.researchBody')}</Hint>
      <FailureNotice error={task.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.control,
    padding: space.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.good },
  knob: { width: 20, height: 20, borderRadius: corners.pill, backgroundColor: colors.surface },
});
