import { extrasFor } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Disclosure } from '../../../components/Disclosure';
import { layout } from '../../../components/layout';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme';
import { useAdvice } from '../useAdvice';
import { useSendToChecklist } from '../useSendToChecklist';

export function Extras(): ReactNode {
  const { t, legal } = useTexts();
  const send = useSendToChecklist();
  const extras = useAdvice(({ offering, businessKind }) => extrasFor(offering, businessKind));
  return (
    <Disclosure asCard title={t('extras.title')}>
      <View>
        {extras.map((extra) => (
          <View key={extra} style={[layout.divided, styles.extra]}>
            <AppText size="small">{t(`extras.${extra}`, legal)}</AppText>
            <Button
              look="link"
              icon="add-circle-outline"
              label={t('documents.send')}
              aria-label={`${t('documents.send')}: ${t(`steps.${extra}`)}`}
              onPress={() => send(extra)}
            />
          </View>
        ))}
      </View>
    </Disclosure>
  );
}

const styles = StyleSheet.create({ extra: { paddingTop: space.sm + space.xs } });
