import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import { TOOLS, type Tool } from '../../navigation/routes';
import { Button } from '../Button';

export function NextToolButton({ after }: { after: Tool }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  const next = TOOLS[TOOLS.indexOf(after) + 1];
  return (
    <Button
      label={t('common.next', { screen: next ? t(`tools.${next}.title`) : t('checklist.title') })}
      onPress={() =>
        next
          ? navigation.navigate(next, undefined, { pop: true })
          : navigation.navigate('Tabs', { screen: 'Checklist' }, { pop: true })
      }
    />
  );
}
