import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Heading, Hint } from './AppText';
import { layout } from './layout';

interface Props {
  title?: string;
  hint?: string;
  children: ReactNode;
}

export function Card({ title, hint, children }: Props): ReactNode {
  return (
    <View style={[layout.card, styles.card]}>
      {title !== undefined && (
        <View>
          <Heading>{title}</Heading>
          {hint !== undefined && <Hint>{hint}</Hint>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm + space.xs } });
