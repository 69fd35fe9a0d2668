import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, radius } from '../../theme';
import { Divider } from '../ui';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`, so that a virtualized list can draw a card of any length. */
export const CardSegment = ({
  index,
  rowCount,
  hasDivider = true,
  children,
}: CardSegmentProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {hasDivider && index > 0 && <Divider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: layout.cardPadding,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  last: {
    marginBottom: layout.cardGap,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
});
