import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, space, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'surface',
  secondary: 'link',
  danger: 'surface',
  pill: 'link',
  link: 'link',
} satisfies Record<string, ColorName>;

interface Props extends TouchableProps {
  label: string;
  look?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, look = 'primary', icon, busy, disabled, style, ...rest }: Props): ReactNode {
  const ink = INKS[look];
  const isLink = look === 'link';
  return (
    <Touchable
      aria-label={label}
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[layout.row, !isLink && styles.block, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={colors[ink]} />
      )}
      <AppText bold color={ink} size={isLink ? 'small' : 'body'} style={!isLink && styles.centred}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ label, icon, color = 'muted', ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable {...rest} aria-label={label} style={styles.iconOnly}>
      <Icon name={icon} size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    justifyContent: 'center',
    borderRadius: corners.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.error },
  pill: {
    backgroundColor: colors.surface,
    borderRadius: corners.sheet,
    alignSelf: 'flex-start',
    paddingHorizontal: space.lg,
  },
  link: { alignSelf: 'flex-start' },
  centred: { textAlign: 'center' },
  iconOnly: { alignItems: 'center', justifyContent: 'center' },
});
