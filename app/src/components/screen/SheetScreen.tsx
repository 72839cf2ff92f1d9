import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, corners, gradients, space } from '../../theme';
import { FormScroll } from './FormScroll';
import { Page } from './Screen';

interface Props {
  /** Shown on the gradient. */
  top: ReactNode;
  children: ReactNode;
}

/** A white sheet over the gradient, for the language picker and sign-in. */
export function SheetScreen({ top, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <LinearGradient colors={gradients.deep} style={[styles.backdrop, { paddingTop: insets.top }]}>
        <View style={[styles.circle, styles.large]} />
        <View style={[styles.circle, styles.small]} />
        <View style={styles.top}>{top}</View>
      </LinearGradient>
      <View style={styles.sheet}>
        <FormScroll bottomInset={insets.bottom}>{children}</FormScroll>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingBottom: corners.sheet, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: corners.pill, backgroundColor: colors.glow },
  large: { width: 180, height: 180, top: -70, right: -50 },
  small: { width: 90, height: 90, bottom: -20, right: 80 },
  top: { ...column, padding: space.md },
  sheet: {
    flex: 1,
    marginTop: -corners.sheet,
    paddingTop: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
});
