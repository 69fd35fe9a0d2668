import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../components/ui';
import { MAX_TITLE_FONT_SCALE, spacing } from '../../theme';
import { Logo } from './Logo';

const FEATURES = [
  { key: 'offline', icon: 'cloud-offline-outline' },
  { key: 'evidence', icon: 'camera-outline' },
  { key: 'record', icon: 'shield-checkmark-outline' },
] as const;

interface IntroductionProps {
  areFeaturesShown: boolean;
}

export const Introduction = ({
  areFeaturesShown,
}: IntroductionProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Logo size={84} />
      <Text role="heading" variant="display" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text
        color="textMuted"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.tagline}
      >
        {t('auth.tagline')}
      </Text>
      {areFeaturesShown && (
        <View style={styles.features}>
          {FEATURES.map(({ key, icon }) => (
            <View key={key} style={styles.feature}>
              <IconTile icon={icon} size={36} />
              <Text
                weight="medium"
                color="textSecondary"
                style={styles.featureText}
              >
                {t(`auth.features.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { marginTop: 20, marginBottom: spacing.xs },
  tagline: { fontSize: 19, lineHeight: 27 },
  features: { gap: spacing.lg, marginTop: spacing.xxl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
});
