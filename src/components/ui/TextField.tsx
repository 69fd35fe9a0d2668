import {
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  layout,
  MAX_FONT_SCALE,
  radius,
  spacing,
  typography,
} from '../../theme';
import { getTextDirectionStyle } from '../../utils/textDirection';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
  value: string;
  /** For a field that the screen's title already names. */
  isLabelHidden?: boolean;
  /** Fills the remaining height of its parent. */
  isExpanded?: boolean;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export const TextField = ({
  label,
  isLabelHidden,
  isExpanded,
  error,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={[styles.field, isExpanded && styles.expanded]}>
      {!isLabelHidden && (
        <Text
          aria-hidden
          variant="caption"
          weight="medium"
          color="textSecondary"
        >
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            isExpanded ? styles.expanded : styles.bounded,
          ],
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
          getTextDirectionStyle(inputProps.value),
          style,
        ]}
        {...inputProps}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: typography.control.fontSize,
  },
  multiline: { verticalAlign: 'top', lineHeight: 23 },
  bounded: { minHeight: 84, maxHeight: 168 },
  expanded: { flex: 1 },
});
