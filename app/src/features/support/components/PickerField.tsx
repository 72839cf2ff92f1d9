import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../components/fields/TextField';
import { layout } from '../../../components/layout';
import { fontFamily } from '../../../i18n/fonts';
import { useTexts } from '../../../i18n/texts';
import { colors, corners, sizes, space, typeScale } from '../../../theme';

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  labelOf(option: Option): string;
  chosen: Option;
  onChoose(option: Option): void;
}

/** The platform's own picker: a dialog on Android, a wheel on iOS. */
export function PickerField<Option extends string>({
  label,
  options,
  labelOf,
  chosen,
  onChoose,
}: Props<Option>): ReactNode {
  const { language } = useTexts();
  return (
    <View style={layout.tightStack}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={chosen}
          onValueChange={(option) => onChoose(option)}
          dropdownIconColor={colors.muted}
          style={[styles.picker, { fontFamily: fontFamily(language) }]}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option} value={option} label={labelOf(option)} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    overflow: 'hidden',
  },
  picker: {
    minHeight: sizes.control,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
  },
  wheel: { height: 2.5 * sizes.control, color: colors.text },
});
