import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  fontWeights,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { getTextDirectionStyle } from '../../utils/textDirection';

const LARGE_VARIANTS: TextVariant[] = ['display', 'largeTitle', 'title'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  isCentered?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactElement => {
  const { colors } = useTheme();
  const isLarge = LARGE_VARIANTS.includes(variant);

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        isCentered ? styles.centered : styles.start,
        style,
      ]}
      {...textProps}
    />
  );
};

interface UserTextProps extends TextProps {
  children: string;
}

/** Text that a person wrote, aligned by its own script. */
export const UserText = ({
  style,
  ...textProps
}: UserTextProps): ReactElement => (
  <Text
    style={[getTextDirectionStyle(textProps.children), style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  start: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
