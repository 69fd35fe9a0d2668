import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { CaseState } from '../../../types/outbox';
import type { StateChangeKind } from '../../../utils/conflicts';
import { Chip, Icon, Text } from '../../ui';
import { StageChip } from '../StageChip';
import { StatusChip } from '../StatusChip';

interface ValueChipProps {
  kind: StateChangeKind;
  state: CaseState;
}

const ValueChip = ({ kind, state }: ValueChipProps): ReactElement => {
  const { t } = useTranslation();

  switch (kind) {
    case 'stage':
      return <StageChip stage={state.stage} />;
    case 'status':
      return <StatusChip status={state.status} />;
    case 'assign':
      return <Chip label={state.ownerName ?? t('common.unassigned')} />;
  }
};

interface ConflictRowProps {
  caption: string;
  kind: StateChangeKind;
  oldState: CaseState;
  newState: CaseState;
  children?: ReactNode;
}

export const ConflictRow = ({
  caption,
  kind,
  oldState,
  newState,
  children,
}: ConflictRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <View style={[styles.line, styles.change]}>
          <Text weight="semibold">
            {t(`caseDetail.conflict.fields.${kind}`)}
          </Text>
          <View style={styles.line}>
            <ValueChip kind={kind} state={oldState} />
            <View style={styles.newValue}>
              <View aria-label={t('caseDetail.conflict.changedTo')}>
                <Icon name="arrow-forward" size={14} />
              </View>
              <ValueChip kind={kind} state={newState} />
            </View>
          </View>
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    maxWidth: '100%',
  },
  newValue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  change: { justifyContent: 'space-between' },
});
