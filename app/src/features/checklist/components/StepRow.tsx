import type { ChecklistItem } from '@bidtayaar/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { Checkbox } from '../../../components/fields/Checkbox';
import { layout } from '../../../components/layout';
import { useTexts } from '../../../i18n/texts';
import { colors, corners, space } from '../../../theme';
import { STEP_ACTIONS, type StepAction } from '../useStepActions';

interface Props extends Pick<ChecklistItem, 'id' | 'done' | 'exemption'> {
  title: string;
  isSelected: boolean;
  onAction(id: string, action: StepAction): void;
}

/** The list recycles rows, so a row keeps no state of its own. */
export const StepRow = memo(function StepRow({
  id,
  title,
  done,
  exemption,
  isSelected,
  onAction,
}: Props): ReactNode {
  const { t } = useTexts();
  const note = exemption ? t(`documents.need.${exemption}`) : undefined;
  return (
    <View testID="step" style={[styles.row, isSelected && styles.selected]}>
      <Checkbox
        label={title}
        isChecked={done}
        onChange={() => onAction(id, 'toggle')}
        accessibilityHint={note}
        accessibilityActions={STEP_ACTIONS.map(({ name, label }) => ({ name, label: t(label) }))}
        onAccessibilityAction={({ nativeEvent }) => onAction(id, nativeEvent.actionName as StepAction)}
        style={layout.fill}
      >
        <AppText color={done || exemption === 'notApplicable' ? 'muted' : 'text'}>{title}</AppText>
        {note !== undefined && <Hint>{note}</Hint>}
      </Checkbox>
      <IconButton
        icon="ellipsis-vertical"
        label={`${t('checklist.options')}: ${title}`}
        aria-expanded={isSelected}
        onPress={() => onAction(id, 'select')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: space.sm,
    paddingLeft: space.sm + space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
});
