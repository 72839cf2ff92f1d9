import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable, type TouchableProps } from '../Touchable';
import { useIsRoomy } from '../useIsRoomy';
import { FieldLabel } from './TextField';

// A word of more characters than this would break in a half-width choice.
const LONGEST_IN_HALF = 12;

export function Choice({
  isChosen,
  children,
  style,
  ...rest
}: TouchableProps & { isChosen: boolean }): ReactNode {
  return (
    <Touchable
      {...rest}
      role="radio"
      aria-checked={isChosen}
      style={[layout.row, styles.choice, isChosen && styles.chosen, style]}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        size={20}
        color={isChosen ? colors.primary : colors.outline}
      />
      {children}
    </Touchable>
  );
}

interface Props<Option extends string> {
  question: string;
  options: readonly Option[];
  labelOf(option: Option): string;
  chosen: Option | null;
  onChoose(option: Option): void;
}

/** A one-tap question. */
export function Choices<Option extends string>({
  question,
  options,
  labelOf,
  chosen,
  onChoose,
}: Props<Option>): ReactNode {
  const words = options.flatMap((option) => labelOf(option).split(' '));
  const isGrid =
    useIsRoomy() && options.length % 2 === 0 && words.every((word) => word.length <= LONGEST_IN_HALF);
  return (
    <View style={layout.stack}>
      <FieldLabel>{question}</FieldLabel>
      <View role="radiogroup" aria-label={question} style={layout.wrap}>
        {options.map((option) => (
          <Choice
            key={option}
            aria-label={labelOf(option)}
            isChosen={option === chosen}
            onPress={() => onChoose(option)}
            style={isGrid ? styles.half : styles.whole}
          >
            <AppText size="small">{labelOf(option)}</AppText>
          </Choice>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.control,
  },
  half: { flexBasis: '40%' },
  whole: { flexBasis: '100%' },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
});
