import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  hasChevron?: boolean;
  /** A control of its own, outside the row's touch target. */
  action?: ReactNode;
  onPress?(): void;
  'aria-label'?: string;
}

export const ListRow = ({
  value,
  hasChevron,
  action,
  onPress,
  trailing,
  'aria-label': ariaLabel,
  ...contentProps
}: ListRowProps): ReactElement => {
  const content = (
    <RowContent
      {...contentProps}
      trailing={
        <>
          {value ? (
            <Text color="textMuted" style={styles.value}>
              {value}
            </Text>
          ) : null}
          {trailing}
          {hasChevron && <Icon name="chevron-forward" size={16} />}
        </>
      }
    />
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={ariaLabel}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={ariaLabel} style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
