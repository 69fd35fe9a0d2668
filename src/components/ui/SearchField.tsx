import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  layout,
  MAX_FONT_SCALE,
  radius,
  spacing,
  typography,
} from '../../theme';
import { getTextDirectionStyle } from '../../utils/textDirection';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The server's limit on the `search` parameter. */
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = ({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          { color: colors.text },
          getTextDirectionStyle(value),
        ]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textMuted"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.minTouchSize,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    fontSize: typography.control.fontSize,
  },
});
