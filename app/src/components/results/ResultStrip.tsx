import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../../i18n/texts';
import type { Tool } from '../../navigation/routes';
import { useSaved } from '../../store/hooks';
import { activePlan } from '../../store/state';
import { colors, column, space } from '../../theme';
import { toolSummary } from '../../wording/summaries';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

interface Props {
  tool: Tool;
  isShown: boolean;
  onPress(): void;
}

/** The result in brief. Shown or not, it announces each new result to a screen reader. */
export function ResultStrip({ tool, isShown, onPress }: Props): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const insets = useSafeAreaInsets();
  const summary = toolSummary(texts, useSaved(activePlan), tool);
  useAnnouncement(summary);
  if (!isShown || summary === null) return null;
  return (
    <View style={[styles.strip, { paddingBottom: insets.bottom }]}>
      <Touchable
        aria-label={`${t('common.seeResult')}: ${summary}`}
        onPress={onPress}
        style={[layout.row, styles.content]}
      >
        <View style={[layout.fill, layout.ends]}>
          <AppText bold color="surface">
            {summary}
          </AppText>
          <AppText size="caption" color="surface">
            {t('common.seeResult')}
          </AppText>
        </View>
        <Icon name="arrow-down" size={18} color={colors.surface} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.heading },
  content: { ...column, paddingHorizontal: space.md, paddingVertical: space.xs },
});
