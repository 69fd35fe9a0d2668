import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, radius } from '../../theme';
import { DividedList } from './DividedList';

export const Card = ({ style, ...viewProps }: ViewProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
};

/** A card of rows with a divider between each two. */
export const ListCard = ({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement => (
  <Card style={[styles.list, style]} {...viewProps}>
    <DividedList>{children}</DividedList>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    padding: layout.cardPadding,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  list: { paddingVertical: 0 },
});
