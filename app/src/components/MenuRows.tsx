import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { AppText, Hint } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface MenuRow {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function MenuRows({ rows }: { rows: MenuRow[] }): ReactNode {
  return (
    <View style={[layout.card, styles.group]}>
      {rows.map(({ icon, label, value, isDestructive, onPress }, index) => (
        <Touchable
          key={icon}
          aria-label={value ? `${label}, ${value}` : label}
          onPress={onPress}
          style={[layout.wideRow, styles.row, index > 0 && layout.divided]}
        >
          <Icon name={icon} color={isDestructive ? colors.error : colors.primary} />
          <View style={[layout.fill, layout.ends]}>
            <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
            {value !== undefined && <Hint>{value}</Hint>}
          </View>
          <Icon name="chevron-forward" size={18} color={colors.muted} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 0 }, row: { paddingVertical: space.md } });
