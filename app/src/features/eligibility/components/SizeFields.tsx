import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FigureField } from '../../../components/fields/FigureField';
import { layout } from '../../../components/layout';
import { Points } from '../../../components/Points';
import { useTexts } from '../../../i18n/texts';
import { colors, corners, space } from '../../../theme';
import { useAdvice } from '../useAdvice';

function ExplainedField({ name }: { name: 'investment' | 'turnover' }): ReactNode {
  const { t } = useTexts();
  const [isOpen, setOpen] = useState(false);
  const question = t('eligibility.whatCounts');
  const toggle = (
    <Button
      look="link"
      label={question}
      accessibilityHint={t(`fields.${name}.label`)}
      aria-expanded={isOpen}
      style={styles.toggle}
      onPress={() => setOpen(!isOpen)}
    />
  );
  return (
    <View>
      <FigureField name={name} beside={toggle} />
      {isOpen && (
        <View style={styles.detail}>
          <Points points={t(`eligibility.counts.${name}`).split('\n')} />
        </View>
      )}
    </View>
  );
}

export function SizeFields(): ReactNode {
  const { t } = useTexts();
  const { hasExports, exportsTooLarge } = useAdvice((advice) => ({
    hasExports: advice.exports !== null,
    exportsTooLarge: advice.exportsExceedTurnover,
  }));
  // Once shown, the field stays, even while its text is cleared.
  const [showsExports, setShowsExports] = useState(false);
  if (hasExports && !showsExports) setShowsExports(true);

  return (
    <View style={[layout.card, styles.card]}>
      <ExplainedField name="investment" />
      <ExplainedField name="turnover" />
      {showsExports ? (
        <View style={styles.exports}>
          <FigureField
            name="exports"
            isOptional
            autoFocus={!hasExports}
            conflict={exportsTooLarge ? t('eligibility.exportsTooLarge') : undefined}
          />
        </View>
      ) : (
        <Button
          look="link"
          icon="add-circle-outline"
          label={t('eligibility.addExports')}
          onPress={() => setShowsExports(true)}
          style={styles.addExports}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, gap: space.md },
  // Keeps its full height for the thumb without pushing the label away from its field.
  toggle: { marginTop: -space.lg, paddingTop: space.lg },
  addExports: { marginTop: -space.md },
  exports: { paddingBottom: space.sm + space.xs },
  detail: {
    marginTop: space.sm,
    padding: space.sm + space.xs,
    borderRadius: corners.control,
    backgroundColor: colors.page,
  },
});
