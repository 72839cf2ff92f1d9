import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../theme';
import { FormScroll } from './FormScroll';
import { Header } from './Header';

/** The ground of every screen. Edge to edge, Android doesn't resize for the keyboard, so both platforms pad. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Actions that stay under the thumb, above the tab bar. They scroll if large text makes them too tall. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.footerContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface Props {
  title: string;
  /** A tab has no back button, and its tab bar already clears the home bar. */
  isTab?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <Header title={title} isTab={isTab} />
      <FormScroll bottomInset={isTab ? 0 : insets.bottom}>{children}</FormScroll>
      {footer && <Footer>{footer}</Footer>}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    maxHeight: '60%',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: { ...column, paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
});
