import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import type { Row } from '../../wording/calculators';
import { AppText, Hint } from '../AppText';
import { Disclosure } from '../Disclosure';

interface Props {
  /** Called only while the working is open, which keeps it off the keystroke's path. */
  sums(): Row[];
}

function Sums({ sums }: Props): ReactNode {
  return sums().map(([label, sum]) => (
    <View key={label}>
      <Hint>{label}</Hint>
      <AppText size="small">{sum}</AppText>
    </View>
  ));
}

/** Each sum behind a result, with the owner's own numbers in it. */
export function Working({ sums }: Props): ReactNode {
  const { t } = useTexts();
  return (
    <Disclosure title={t('common.showWorking')}>
      <Sums sums={sums} />
    </Disclosure>
  );
}
