import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../../theme';
import { SectionHeader, type ButtonAction } from '../../ui';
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

  if (!totalCount) {
    return null;
  }
  return (
    <View style={[styles.header, selection.isActive && styles.touchable]}>
      <SectionHeader
        title={
          isPlaceholderData
            ? t('common.loading')
            : t('common.caseCount', { count: totalCount })
        }
        action={
          selection.isActive && !isPlaceholderData
            ? getSelectAllAction(selection, totalCount, t)
            : undefined
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  touchable: { minHeight: layout.minTouchSize, marginTop: -spacing.xs },
});
