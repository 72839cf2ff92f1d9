import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable, type TouchableProps } from '../Touchable';

interface Props extends TouchableProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A tick box whose whole row can be tapped. `children` is what shows beside the box. */
export function Checkbox({ label, isChecked, onChange, children, style, ...rest }: Props): ReactNode {
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? colors.good : colors.outline}
      />
      <View style={layout.fill}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs, paddingVertical: space.sm },
});
