import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Stands as a card of its own, not as a link inside one. */
  asCard?: boolean;
  children: ReactNode;
}

/** Detail on demand. */
export function Disclosure({ title, asCard, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={asCard && [layout.card, styles.card]}>
      <Touchable
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={layout.row}
      >
        <AppText
          bold
          size={asCard ? 'title' : 'small'}
          color={asCard ? 'heading' : 'link'}
          style={asCard && layout.fill}
        >
          {title}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={colors.link} />
      </Touchable>
      {isOpen && <View style={[layout.stack, styles.detail]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  detail: { paddingBottom: space.sm },
});
