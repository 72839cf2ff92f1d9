import { setDocumentHeld, type DocumentKey, type DocumentNeed } from '@bidtayaar/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { Checkbox } from '../../../components/fields/Checkbox';
import { layout } from '../../../components/layout';
import { Tag } from '../../../components/Tag';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { colors, corners, space } from '../../../theme';
import { useSendToChecklist } from '../useSendToChecklist';
import { DocumentGuide } from './DocumentGuide';

interface Props {
  document: DocumentKey;
  need: DocumentNeed;
  isHeld: boolean;
  isNext: boolean;
}

export function DocumentRow({ document, need, isHeld, isNext }: Props): ReactNode {
  const { t } = useTexts();
  const { editPlan } = useRuntime();
  const send = useSendToChecklist();
  const [isOpen, setOpen] = useState(false);
  const name = t(`documents.${document}.name`);
  const needText = t(`documents.need.${need}`);

  if (need === 'notApplicable') {
    return (
      <View testID={`document-${document}`} style={[layout.divided, styles.plain]}>
        <AppText bold color="muted">
          {name}
        </AppText>
        <Hint>{needText}</Hint>
      </View>
    );
  }
  return (
    <View testID={`document-${document}`} style={layout.divided}>
      <View style={styles.head}>
        <Checkbox
          label={name}
          accessibilityHint={isNext ? `${t('documents.doNext')}. ${needText}` : needText}
          isChecked={isHeld}
          onChange={(held) => editPlan(setDocumentHeld(document, held))}
          style={layout.fill}
        >
          <View style={styles.name}>
            <AppText bold>{name}</AppText>
            {isNext && <Tag tone="caution" label={t('documents.doNext')} />}
          </View>
          <Hint>{isHeld ? t('documents.held') : needText}</Hint>
        </Checkbox>
        <IconButton
          icon={isOpen ? 'chevron-up-circle' : 'chevron-down-circle-outline'}
          color="primary"
          label={`${t('documents.details')}: ${name}`}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <View style={styles.guide}>
          <DocumentGuide document={document} />
          {!isHeld && <Button icon="list" label={t('documents.send')} onPress={() => send(document)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { paddingVertical: space.sm },
  head: { flexDirection: 'row' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  guide: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.sm + space.xs,
    borderRadius: corners.control,
    backgroundColor: colors.page,
  },
});
