import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, MAX_TITLE_FONT_SCALE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button in the start slot. */
  onBack?(): void;
  /** A `HeaderButton` or an `IconButton`. */
  start?: ReactNode;
  end?: ReactNode;
}

export const StackHeader = ({
  title,
  subtitle,
  onBack,
  start,
  end,
}: StackHeaderProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {onBack ? (
          <IconButton
            icon="chevron-back"
            size={26}
            label={t('common.back')}
            onPress={onBack}
          />
        ) : (
          start
        )}
      </View>
      <View style={subtitle ? styles.wideTitles : styles.titles}>
        <Text
          role="heading"
          variant="headline"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.slot, styles.endSlot]}>{end}</View>
    </View>
  );
};

interface HeaderButtonProps {
  label: string;
  onPress(): void;
}

export const HeaderButton = ({
  label,
  onPress,
}: HeaderButtonProps): ReactElement => (
  <Touchable onPress={() => onPress()} style={styles.button}>
    <Text
      variant="control"
      color="primary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.minTouchSize + spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  slot: { flex: 1, flexDirection: 'row' },
  endSlot: { justifyContent: 'flex-end' },
  titles: { maxWidth: '56%' },
  wideTitles: { maxWidth: '70%' },
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
