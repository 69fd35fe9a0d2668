import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { DocumentSlot } from '../../../utils/documentSlots';
import { Button, Text } from '../../ui';
import { lowercaseInitial } from '../fileText';
import { SlotChip } from '../SlotChip';

interface SlotHeaderProps {
  slot: DocumentSlot;
  canUpload: boolean;
  onUpload(category: string): void;
}

export const SlotHeader = ({
  slot: { category, state },
  canUpload,
  onUpload,
}: SlotHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const isMissing = state === 'missing';

  return (
    <View style={isMissing ? styles.missingSlot : styles.filledSlot}>
      <View
        accessible
        aria-label={`${category}, ${t(`documents.slotStates.${state}`)}`}
        style={styles.heading}
      >
        <Text weight="semibold" style={styles.title}>
          {category}
        </Text>
        <SlotChip state={state} />
      </View>
      {isMissing && canUpload && (
        <Button
          variant="soft"
          size="small"
          icon="add"
          label={t('documents.list.addToSlot', {
            category: lowercaseInitial(category),
          })}
          onPress={() => onUpload(category)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  missingSlot: { paddingBottom: spacing.sm },
  // The file row below brings its own padding.
  filledSlot: { marginBottom: -spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { maxWidth: '100%' },
});
