import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Button, Text, type ButtonAction } from '../../ui';
import { MAX_SELECTED_COUNT, type CaseSelection } from './useCaseSelection';
import type { TeamCases } from './useTeamCases';

interface CaseCountHeaderProps {
  list: TeamCases;
  selection: CaseSelection;
}

function getSelectAllAction(
  selection: CaseSelection,
  totalCount: number,
  t: TFunction,
): ButtonAction {
  const selected = selection.cases.length;
  const total = Math.min(totalCount, MAX_SELECTED_COUNT);
  if (selection.status === 'loading') {
    return {
      label: t('team.selection.selecting', { selected, total }),
      onPress: selection.resetSelection,
    };
  }
  const extent = total < totalCount ? 'first' : 'all';
  return selected < total
    ? {
        label: t(`team.selection.select.${extent}`, { total }),
        onPress: selection.selectAll,
      }
    : {
        label: t(`team.selection.selected.${extent}`, { total }),
        onPress: selection.resetSelection,
      };
}

export const CaseCountHeader = ({
  list,
  selection,
}: CaseCountHeaderProps): ReactElement | null => {
  const { t } = useTranslation();
  const { totalCount, isPlaceholderData } = list;
  const hasButton = selection.isActive && !isPlaceholderData;

  if (!totalCount) {
    return null;
  }
  return (
    <View style={[styles.header, hasButton && styles.withButton]}>
      <Text role="heading" variant="overline" color="textMuted">
        {isPlaceholderData
          ? t('common.loading')
          : t('common.caseCount', { count: totalCount })}
      </Text>
      {hasButton && (
        <Button
          variant="link"
          size="small"
          {...getSelectAllAction(selection, totalCount, t)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg + 2,
    paddingVertical: 7,
  },
  // The button's touch target provides the vertical padding.
  withButton: { paddingVertical: 0, marginTop: -spacing.xs },
});
