import type { ReactNode } from 'react';
import { View } from 'react-native';
import { APP_NAME } from '../../config/identity';
import { useTexts } from '../../i18n/texts';
import { AppText } from '../AppText';
import { layout } from '../layout';
import { Logo } from '../Logo';

/** The mark, name and subtitle: large and white on the gradient, or small on the page. */
export function Brand({ onGradient }: { onGradient?: boolean }): ReactNode {
  const { t } = useTexts();
  return (
    <View style={onGradient ? layout.wideRow : [layout.row, layout.fill]}>
      <Logo size={onGradient ? 56 : 40} />
      <View style={layout.fill}>
        <AppText
          role="heading"
          bold
          size={onGradient ? 'display' : 'title'}
          color={onGradient ? 'surface' : 'heading'}
        >
          {APP_NAME}
        </AppText>
        <AppText size={onGradient ? 'small' : 'caption'} color={onGradient ? 'surface' : 'muted'}>
          {t('app.subtitle')}
        </AppText>
      </View>
    </View>
  );
}
