import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { layout, spacing } from '../../../theme';
import type { TeamMember } from '../../../types/api';
import { Avatar, Text, Touchable, useIsCompactLayout } from '../../ui';
import { WorkloadText } from '../WorkloadText';

interface WorkloadRowProps {
  member: TeamMember;
  /** The open count that fills the bar. */
  maxCount: number;
  onPress(): void;
}

export const WorkloadRow = ({
  member,
  maxCount,
  onPress,
}: WorkloadRowProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { displayName, openCount, overdueCount } = member;

  const renderSegment = (
    count: number,
    backgroundColor: string,
  ): ReactElement => (
    <View style={{ backgroundColor, width: `${(count / maxCount) * 100}%` }} />
  );

  return (
    <Touchable
      aria-label={t('team.members.workloadLabel', {
        name: displayName,
        openCount,
        overdueCount,
      })}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={displayName} size={36} />
      <View style={styles.content}>
        <View style={!isCompact && styles.inlineLabels}>
          <Text weight="semibold" style={styles.name}>
            {displayName}
          </Text>
          <WorkloadText member={member} />
        </View>
        <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          {renderSegment(openCount - overdueCount, colors.primary)}
          {renderSegment(overdueCount, colors.danger)}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  content: { flex: 1, gap: spacing.xs },
  inlineLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: layout.pillRadius,
    overflow: 'hidden',
  },
});
