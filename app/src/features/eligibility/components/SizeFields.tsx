import type { Figure, PlanData } from '@bidtayaar/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FigureField } from '../../../components/fields/FigureField';
import { layout } from '../../../components/layout';
import { Points } from '../../../components/Points';
import { useTexts } from '../../../i18n/texts';
import { colors, corners, space } from '../../../theme';

type OnChange = (change: Partial<PlanData>) => void;

interface ExplainedProps {
  name: 'investment' | 'turnover';
  figure: Figure;
  onChange: OnChange;
}

function ExplainedField({ name, figure, onChange }: ExplainedProps): ReactNode {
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
      <FigureField name={name} figure={figure} onChange={onChange} beside={toggle} />
      {isOpen && (
        <View style={styles.detail}>
          <Points points={t(`eligibility.counts.${name}`).split('\n')} />
        </View>
      )}
    </View>
  );
}

interface Props {
  answers: PlanData;
  onChange: OnChange;
  exportsTooLarge: boolean;
}

export function SizeFields({ answers, onChange, exportsTooLarge }: Props): ReactNode {
  const { t } = useTexts();
  // Once shown, the field stays, even while its text is cleared.
  const [showsExports, setShowsExports] = useState(false);
  if (answers.exports !== null && !showsExports) setShowsExports(true);

  return (
    <View style={[layout.card, styles.card]}>
      <ExplainedField name="investment" figure={answers.investment} onChange={onChange} />
      <ExplainedField name="turnover" figure={answers.turnover} onChange={onChange} />
      {showsExports ? (
        <View style={styles.exports}>
          <FigureField
            name="exports"
            isOptional
            autoFocus={answers.exports === null}
            figure={answers.exports}
            onChange={onChange}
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
