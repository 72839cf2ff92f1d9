import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, tones, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Starts loading early, so that icons need no second render. Each icon tries again if this fails. */
export function loadIcons(): void {
  Ionicons.loadFont().catch(() => undefined);
}

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = colors.primary }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function IconChip({ name, tone }: { name: IconName; tone: Tone }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].ground }]}>
      <Icon name={name} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 40,
    height: 40,
    borderRadius: corners.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
