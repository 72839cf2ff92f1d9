import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { useTexts } from '../../../i18n/texts';
import { STEP_ACTIONS, type StepAction } from '../useStepActions';

interface Props {
  id: string;
  title: string;
  isFirst: boolean;
  isLast: boolean;
  onAction(id: string, action: StepAction): void;
  onClose(): void;
}

/** Stays put under the thumb while its step moves through the list. */
export function StepOptions({ id, title, isFirst, isLast, onAction, onClose }: Props): ReactNode {
  const { t } = useTexts();
  return (
    <View>
      <View style={layout.row}>
        <AppText bold color="heading" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ActionBar
        actions={STEP_ACTIONS.map(({ name, label, icon }) => ({
          icon,
          label: t(label),
          color: name === 'delete' ? 'error' : 'link',
          disabled: (name === 'up' && isFirst) || (name === 'down' && isLast),
          onPress: () => onAction(id, name),
        }))}
      />
    </View>
  );
}
