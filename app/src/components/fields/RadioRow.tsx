import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, space } from '../../theme';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable, type TouchableProps } from '../Touchable';

export function RadioRow({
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
      style={[layout.row, styles.row, isChosen && styles.chosen, style]}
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

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.control,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
});
