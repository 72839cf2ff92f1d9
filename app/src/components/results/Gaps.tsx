import type { Gap } from '@bidtayaar/core';
import { useContext, type ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import { gapsText } from '../../wording/problems';
import { AppText } from '../AppText';
import { TypingContext } from '../fields/FigureForm';

/** Names the fields on this screen that stand in a result's way. */
export function Gaps({ gaps }: { gaps: Gap[] }): ReactNode {
  const { t } = useTexts();
  const [typing] = useContext(TypingContext);
  const shown = gaps.map((gap): Gap => (gap.name === typing ? { ...gap, cause: 'blank' } : gap));
  return <AppText color="muted">{gapsText(t, shown)}</AppText>;
}
