import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../i18n/texts';
import { colors, column, space } from '../theme';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { layout } from './layout';
import { FieldInUseContext } from './screen/FormScroll';

interface Props {
  title: string;
  /** Also what Android's back button does. */
  onClose(): void;
  /** A dialog with a field sits at the top, where no keyboard can reach it. */
  hasField?: boolean;
  children?: ReactNode;
}

export function Dialog({ title, onClose, hasField, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const clearOfBars = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.frame, !hasField && styles.centred, clearOfBars]}
        >
          <View style={[layout.card, styles.dialog]}>
            <Heading>{title}</Heading>
            {/* A field in here is no part of the page that scrolls behind. */}
            <FieldInUseContext value={null}>{children}</FieldInUseContext>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmationProps extends Pick<Props, 'onClose' | 'children'> {
  /** What will be lost. */
  body: string;
  confirmLabel: string;
  onConfirm(): void;
  busy?: boolean;
  disabled?: boolean;
}

export function Confirmation({
  body,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  disabled,
  children,
}: ConfirmationProps): ReactNode {
  const { t } = useTexts();
  return (
    <>
      <AppText>{body}</AppText>
      {children}
      <Button look="danger" label={confirmLabel} onPress={onConfirm} busy={busy} disabled={disabled} />
      <Button look="secondary" label={t('common.cancel')} onPress={onClose} disabled={busy} />
    </>
  );
}

export function ConfirmDialog({ title, hasField, ...confirmation }: ConfirmationProps & Props): ReactNode {
  return (
    <Dialog title={title} hasField={hasField} onClose={() => !confirmation.busy && confirmation.onClose()}>
      <Confirmation {...confirmation} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flexGrow: 1, paddingHorizontal: space.md },
  centred: { justifyContent: 'center' },
  dialog: { ...column, gap: space.sm + space.xs, padding: space.md + space.xs },
});
