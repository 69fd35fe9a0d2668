import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Logo } from './Logo';

/** Continues the native launch screen while the stored state is read. */
export const LaunchScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Logo size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
