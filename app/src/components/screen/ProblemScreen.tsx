import type { ReactNode } from 'react';
import { AppText, Heading } from '../AppText';
import { IconChip } from '../Icon';
import { Brand } from './Brand';
import { SheetScreen } from './SheetScreen';

interface Props {
  title: string;
  body: string;
  /** The way on, if there is one. */
  children?: ReactNode;
}

export function ProblemScreen({ title, body, children }: Props): ReactNode {
  return (
    <SheetScreen top={<Brand onGradient />}>
      <IconChip name="warning-outline" tone="caution" />
      <Heading>{title}</Heading>
      <AppText>{body}</AppText>
      {children}
    </SheetScreen>
  );
}
