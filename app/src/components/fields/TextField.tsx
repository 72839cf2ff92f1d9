import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fontFamily } from '../../i18n/fonts';
import { useTexts } from '../../i18n/texts';
import { colors, corners, sizes, space, typeScale } from '../../theme';
import { AppText, Hint } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { useAnnouncement } from '../useAnnouncement';
import { useFieldFocus } from './useFieldFocus';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  /** What the typed text was understood as, shown above the hint. */
  reading?: string;
  /** Takes the place of both. */
  error?: string;
  prefix?: string;
  suffix?: string;
  /** Shown at the end of the label's line. */
  beside?: ReactNode;
  /** A button at the end of the box. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText bold color="heading">
      {children}
    </AppText>
  );
}

function FieldError({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.error} />
      <AppText role="alert" size="small" color="error">
        {text}
      </AppText>
    </View>
  );
}

export function TextField(props: Props): ReactNode {
  const { label, hint, reading, error, prefix, suffix, beside, action, children, onFocus, onBlur, ...input } =
    props;
  const { language } = useTexts();
  const { frame, isFocused, setFocused } = useFieldFocus();

  return (
    <View {...frame} style={layout.tightStack}>
      <View style={layout.ends}>
        <FieldLabel>{label}</FieldLabel>
        {beside}
      </View>
      <View style={layout.wrap}>
        <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
          {prefix !== undefined && (
            <AppText aria-hidden color="muted">
              {prefix}
            </AppText>
          )}
          <TextInput
            {...input}
            aria-label={label}
            accessibilityHint={error ?? reading ?? hint}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, input.multiline && styles.multiline, { fontFamily: fontFamily(language) }]}
          />
          {suffix !== undefined && (
            <AppText aria-hidden color="muted">
              {suffix}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {error !== undefined && <FieldError text={error} />}
      {error === undefined && hint !== undefined && (
        <View>
          {reading !== undefined && (
            <AppText size="small" color="teal" bold>
              {reading}
            </AppText>
          )}
          <Hint>{hint}</Hint>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: space.xs,
    fontSize: typeScale.title.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.control, paddingVertical: space.sm, textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: space.xs },
});
