import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space, type ColorName } from '../../theme';
import { layout } from '../layout';

/** A thin bar. It only illustrates: the figure always stands in words beside it. */
export function Meter({ percent, color }: { percent: number; color: ColorName }): ReactNode {
  return (
    <View style={styles.track}>
      <View
        style={[
          layout.fill,
          { width: `${Math.min(100, Math.ceil(percent))}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: corners.pill, overflow: 'hidden', backgroundColor: colors.border },
});
