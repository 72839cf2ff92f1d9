import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Findings } from '../../wording/calculators';
import { AppText, Hint } from '../AppText';
import { layout } from '../layout';
import { Notice } from '../Notice';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={[layout.ends, layout.divided, styles.row]}>
      <AppText size="small" style={styles.label}>
        {label}
      </AppText>
      <AppText bold color="primary">
        {value}
      </AppText>
    </View>
  );
}

export function FindingsList({ rows, warnings, notes }: Findings): ReactNode {
  return (
    <>
      {rows.length > 0 && (
        <View>
          {rows.map(([label, value], index) => (
            <ValueRow key={index} label={label} value={value} />
          ))}
        </View>
      )}
      {warnings.map((warning, index) => (
        <Notice key={index} tone="caution" text={warning} />
      ))}
      {notes.length > 0 && <Hint>{notes.join(' ')}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  label: { flexGrow: 1, flexBasis: '45%' },
});
