import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTexts } from '../i18n/texts';
import { colors } from '../theme';

export function Spinner(): ReactNode {
  const { t } = useTexts();
  return <ActivityIndicator aria-label={t('common.wait')} size="large" color={colors.primary} />;
}
