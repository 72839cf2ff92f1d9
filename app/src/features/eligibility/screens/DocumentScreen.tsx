import { setDocumentHeld } from '@bidtayaar/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AppText, Hint } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/fields/Checkbox';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/texts';
import type { StackRoutes } from '../../../navigation/routes';
import { useRuntime } from '../../../store/hooks';
import { DocumentGuide } from '../components/DocumentGuide';
import { useAdvice } from '../useAdvice';

/** Where Home's next step leads when it is a document: straight to how to get that one. */
export function DocumentScreen({ route }: NativeStackScreenProps<StackRoutes, 'Document'>): ReactNode {
  const { document } = route.params;
  const { t } = useTexts();
  const { editPlan } = useRuntime();
  const { need, isHeld } = useAdvice(({ needs, docsHeld }) => ({
    need: needs[document],
    isHeld: docsHeld[document],
  }));
  const name = t(`documents.${document}.name`);
  return (
    <Screen title={name}>
      <Card title={t('documents.details')} hint={t(`documents.need.${need}`)}>
        <DocumentGuide document={document} />
      </Card>
      <Card>
        <Hint>{t('documents.hint')}</Hint>
        <Checkbox
          label={name}
          isChecked={isHeld}
          onChange={(held) => editPlan(setDocumentHeld(document, held))}
        >
          <AppText bold>{name}</AppText>
        </Checkbox>
      </Card>
    </Screen>
  );
}
