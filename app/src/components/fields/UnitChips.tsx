import type { FigureName } from '@bidtayaar/core';
import { createContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { colors, corners, space } from '../../theme';
import { AppText } from '../AppText';
import { layout } from '../layout';
import { Touchable } from '../Touchable';

interface LastField {
  name: FigureName | null;
  setName(name: FigureName): void;
}

/** The chips stay with the field used last. Hiding them on blur would move the page under a finger. */
export const LastFieldContext = createContext<LastField>({ name: null, setName: () => undefined });

export function UnitChipsProvider({ children }: { children: ReactNode }): ReactNode {
  const [name, setName] = useState<FigureName | null>(null);
  const lastField = useMemo(() => ({ name, setName }), [name]);
  return <LastFieldContext value={lastField}>{children}</LastFieldContext>;
}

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
