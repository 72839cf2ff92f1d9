import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { AppText } from './AppText';
import { layout } from './layout';

/** A bulleted list. */
export function Points({ points, size = 'small' }: { points: string[]; size?: 'small' | 'body' }): ReactNode {
  return (
    <View style={layout.stack}>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <AppText aria-hidden size={size} color="primary" bold>
            •
          </AppText>
          <AppText size={size} style={layout.fill}>
            {point}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: space.sm } });
