import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export const Divider = (): ReactElement => {
  const { colors } = useTheme();

  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
};

export const DividedList = ({
  children,
  ...viewProps
}: ViewProps): ReactElement => (
  <View {...viewProps}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </View>
);

const styles = StyleSheet.create({
  divider: { height: 1 },
});
