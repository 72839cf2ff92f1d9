import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

/** A row of small actions, each an icon over its label. */
export function ActionBar({ actions }: { actions: Action[] }): ReactNode {
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon, color = 'link', ...rest }) => (
        <Touchable key={icon} aria-label={label} style={[layout.chip, styles.action]} {...rest}>
          <Icon name={icon} color={colors[color]} />
          <AppText size="caption" bold color={color} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { paddingHorizontal: space.xs },
  label: { textAlign: 'center' },
});
