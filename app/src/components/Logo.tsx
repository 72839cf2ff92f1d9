import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { colors, gradients } from '../theme';
import { MARK } from '../theme/mark';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={gradients.bright}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d={MARK.awning} fill={colors.surface} />
        <Path
          d={MARK.tick}
          fill="none"
          stroke={colors.surface}
          strokeWidth={MARK.tickWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </LinearGradient>
  );
}
