import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../../theme';
import { AppText } from '../AppText';
import { layout } from '../layout';
import { Touchable } from '../Touchable';
import { FieldLabel } from './TextField';

interface Props<Option extends string> {
  question: string;
  options: readonly Option[];
  labelOf(option: Option): string;
  chosen: Option | null;
  onChoose(option: Option): void;
}

/** A one-tap question. The chosen answer turns from light to dark, which needs no colour vision. */
export function Choices<Option extends string>({
  question,
  options,
  labelOf,
  chosen,
  onChoose,
}: Props<Option>): ReactNode {
  return (
    <View style={layout.stack}>
      <FieldLabel>{question}</FieldLabel>
      <View role="radiogroup" aria-label={question} style={layout.wrap}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === chosen}
            onPress={() => onChoose(option)}
            style={[layout.chip, styles.chip, option === chosen && styles.chosen]}
          >
            <AppText size="small" color={option === chosen ? 'surface' : 'text'}>
              {labelOf(option)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.sheet,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
