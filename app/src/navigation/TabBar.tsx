import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTexts } from '../i18n/texts';
import { colors, column, corners, sizes, space } from '../theme';
import type { Tab } from './routes';

const ICONS = {
  Home: 'home',
  Tools: 'calculator',
  Checklist: 'checkbox',
  Report: 'document-text',
  SaveProgress: 'cloud-upload',
} as const;

// Five labels just fit this width, so they can grow only as far as the screen is wider.
const TIGHTEST_WIDTH = 320;

interface ItemProps {
  tab: Tab;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

function TabItem({ tab, isActive, navigation }: ItemProps): ReactNode {
  const { t } = useTexts();
  const maxTextScale = Math.max(1, Math.min(useWindowDimensions().width, sizes.content) / TIGHTEST_WIDTH);
  const label = t(`tabs.${tab}`);
  const color = isActive ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => navigation.navigate(tab)}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon name={isActive ? ICONS[tab] : `${ICONS[tab]}-outline`} color={colors[color]} />
      </View>
      <AppText size="caption" color={color} maxFontSizeMultiplier={maxTextScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Our own bar, because the stock one cuts a long label where this one wraps it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }, index) => (
          <TabItem key={name} tab={name as Tab} isActive={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  pill: {
    width: sizes.control,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.card,
    backgroundColor: colors.surface,
  },
  activePill: { backgroundColor: colors.tint },
  label: { textAlign: 'center' },
});
