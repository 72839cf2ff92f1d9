import { plainForm } from '@bidtayaar/core';
import { CODE_RULES } from '@bidtayaar/core/api';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldLabel } from '../../../components/fields/TextField';
import { layout } from '../../../components/layout';
import { useFieldFocus } from '../../../components/fields/useFieldFocus';
import { useTexts } from '../../../i18n/texts';
import { colors, corners, sizes, space } from '../../../theme';

const { digits } = CODE_RULES;

/** Six boxes drawn under one unseen input, so that paste, autofill and screen readers all see one field. */
export function CodeBoxes({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  const { t } = useTexts();
  const { frame, isFocused, setFocused } = useFieldFocus();
  const label = t('signIn.code', { digits });
  const active = isFocused ? Math.min(code.length, digits - 1) : -1;
  return (
    <View {...frame} style={layout.tightStack}>
      <FieldLabel>{label}</FieldLabel>
      <View>
        <View aria-hidden style={layout.row}>
          {Array.from({ length: digits }, (_, index) => (
            <View key={index} style={[styles.box, index === active && styles.active]}>
              <AppText size="title" bold>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={(typed) => onChange(plainForm(typed).replace(/\D/g, '').slice(0, digits))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.control + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
  },
  active: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.tint },
  // iOS sends no touches to a view that is fully clear.
  unseen: { opacity: 0.02, color: 'transparent' },
});
