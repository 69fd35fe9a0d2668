import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { StageRule } from '../../../types/api';
import type { CaseDetailView } from '../../../types/outbox';
import {
  listDocumentSlots,
  type SlotState,
} from '../../../utils/documentSlots';
import {
  BottomSheet,
  ListCard,
  OptionRow,
  Section,
  useIsCompactLayout,
} from '../../ui';
import { SlotChip } from '../SlotChip';

interface CategorySheetProps {
  caseView: CaseDetailView;
  rule: StageRule;
  selectedCategory: string | null;
  isVisible: boolean;
  onSelect(category: string): void;
  onClose(): void;
}

export const CategorySheet = ({
  caseView,
  rule,
  selectedCategory,
  isVisible,
  onSelect,
  onClose,
}: CategorySheetProps): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  const renderGroup = (
    title: string,
    options: { category: string; state?: SlotState }[],
  ): ReactElement | null =>
    options.length === 0 ? null : (
      <Section title={title}>
        <ListCard role="radiogroup">
          {options.map(({ category, state }) => (
            <OptionRow
              key={category}
              title={category}
              trailing={state && !isCompact && <SlotChip state={state} />}
              isSelected={category === selectedCategory}
              onPress={() => {
                onSelect(category);
                onClose();
              }}
            >
              {state && isCompact && (
                <View style={styles.chipRow}>
                  <SlotChip state={state} />
                </View>
              )}
            </OptionRow>
          ))}
        </ListCard>
      </Section>
    );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('documents.upload.category')}
      onClose={onClose}
    >
      {renderGroup(
        t('documents.required'),
        listDocumentSlots(caseView, rule.requiredCategories),
      )}
      {renderGroup(
        t('documents.upload.optional'),
        rule.optionalCategories.map(category => ({ category })),
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row', marginTop: spacing.xs },
});
