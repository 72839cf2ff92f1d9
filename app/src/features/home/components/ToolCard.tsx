import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { Icon, IconChip } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../i18n/texts';
import type { Guide, Tool } from '../../../navigation/routes';
import { colors, space } from '../../../theme';
import { CARD_ART } from '../toolCards';

interface Props {
  screen: Tool | Guide;
  result?: string | null;
  /** A tile is half the width, and its result takes the description's place. */
  isTile?: boolean;
}

export function ToolCard({ screen, result = null, isTile }: Props): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  const title = t(`tools.${screen}.title`);
  const about = t(`tools.${screen}.about`);
  return (
    <Touchable
      aria-label={`${title}, ${result ?? about}`}
      onPress={() => navigation.navigate(screen)}
      style={[layout.card, isTile ? styles.tile : [layout.wideRow, styles.row]]}
    >
      <IconChip {...CARD_ART[screen]} />
      <View style={!isTile && layout.fill}>
        <AppText bold color="heading" size={isTile ? 'small' : 'body'}>
          {title}
        </AppText>
        {(!isTile || result === null) && <Hint>{about}</Hint>}
        {result !== null && (
          <AppText size="small" color="link" bold>
            {result}
          </AppText>
        )}
      </View>
      {!isTile && <Icon name="chevron-forward" size={18} color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: space.sm, padding: space.sm + space.xs },
  row: { width: '100%' },
});
