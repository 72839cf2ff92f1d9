import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { colors, corners, space } from '../../theme';
import { AppText } from '../AppText';
import { layout } from '../layout';
import { Touchable } from '../Touchable';

/** The decimal keypad has no letters, so these type the unit words. */
export function UnitChips({ onPick }: { onPick(word: string): void }): ReactNode {
  const { t } = useTexts();
  const words = [t('amount.chip.thousand'), t('amount.chip.lakh'), t('amount.chip.crore')];
  return (
    <View style={layout.wrap}>
      {words.map((word) => (
        <Touchable key={word} onPress={() => onPick(word.toLowerCase())} style={[layout.chip, styles.chip]}>
          <AppText size="small" color="link" bold>
            {word}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
    backgroundColor: colors.tint,
  },
});
