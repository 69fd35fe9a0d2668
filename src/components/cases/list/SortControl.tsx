import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Button,
  IconButton,
  ListCard,
  OptionRow,
  useSheet,
} from '../../ui';
import type { CaseSort } from './caseFilters';

const SORTS: CaseSort[] = ['dueAt', 'modifiedOn'];

interface SortControlProps {
  sort: CaseSort;
  /** Shows only the icon. */
  isCompact: boolean;
  onChange(sort: CaseSort): void;
}

export const SortControl = ({
  sort,
  isCompact,
  onChange,
}: SortControlProps): ReactElement => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const order = t(`caseList.sort.${sort}`);
  const accessibleName = t('caseList.sort.label', { order });

  return (
    <>
      {isCompact ? (
        <IconButton
          icon="swap-vertical-outline"
          tone="primary"
          style={styles.iconButton}
          label={accessibleName}
          onPress={sheet.open}
        />
      ) : (
        <Button
          variant="link"
          size="small"
          icon="swap-vertical-outline"
          label={order}
          aria-label={accessibleName}
          onPress={sheet.open}
        />
      )}
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('caseList.sort.title')}
      >
        <ListCard role="radiogroup">
          {SORTS.map(option => (
            <OptionRow
              key={option}
              title={t(`caseList.sort.${option}`)}
              subtitle={t(`caseList.sort.${option}Hint`)}
              isSelected={option === sort}
              onPress={() => {
                onChange(option);
                sheet.close();
              }}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  // Aligns the visible circle, not its larger touch target, with the gutter.
  iconButton: { marginHorizontal: -5 },
});
