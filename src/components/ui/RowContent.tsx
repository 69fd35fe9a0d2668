import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type fontWeights } from '../../theme';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  /** Defaults to semibold above a subtitle, otherwise regular. */
  titleWeight?: keyof typeof fontWeights;
  /** A string, or inline `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

/** The layout that list, option and switch rows share. */
export const RowContent = ({
  title,
  titleColor,
  subtitle,
  titleWeight = subtitle ? 'semibold' : 'regular',
  leading,
  trailing,
  children,
}: RowContentProps): ReactElement => (
  <View style={styles.row}>
    {leading}
    <View style={styles.text}>
      <Text color={titleColor} weight={titleWeight}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  text: { flex: 1, paddingVertical: 3 },
});
