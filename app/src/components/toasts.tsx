import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { cardShadow, colors, corners, sizes, space } from '../theme';
import { AppText } from './AppText';

const VISIBLE_MS = 4000;

const LOOKS: ToastConfig = {
  note: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <AppText size="small" color="surface">
          {text1}
        </AppText>
      </View>
    ),
};

export function showToast(text: string): void {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}

/** Toasts sit just under the header, clear of its back button and of the keyboard. */
export function ToastHost(): ReactNode {
  const topOffset = useSafeAreaInsets().top + sizes.control + space.md;
  return <Toast config={LOOKS} type="note" topOffset={topOffset} visibilityTime={VISIBLE_MS} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.content,
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderRadius: corners.control,
    backgroundColor: colors.text,
    boxShadow: cardShadow,
  },
});
