import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../../i18n/texts';
import { column, gradients, sizes, space } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';

export function BackButton(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      color="surface"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function Header({ title, isTab }: { title: string; isTab?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradients.deep} style={{ paddingTop: insets.top }}>
      <View style={[styles.bar, !isTab && styles.balanced]}>
        {!isTab && <BackButton />}
        <AppText role="heading" size="title" color="surface" bold style={styles.title}>
          {title}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control + space.sm,
    padding: space.xs,
  },
  balanced: { paddingRight: sizes.control + space.xs },
  title: { flex: 1, textAlign: 'center' },
});
