import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../theme';
import { BottomSheet, Button, FilterChip, useSheet } from '../../ui';

interface FilterControlProps {
  label: string;
  title: string;
  /** Describes the applied value; undefined while the filter is off. */
  summary: string | undefined;
  onClear(): void;
  children: ReactNode;
}

/** A filter's chip and its sheet. Choices apply at once, so closing the sheet loses nothing. */
export const FilterControl = ({
  label,
  title,
  summary,
  onClear,
  children,
}: FilterControlProps): ReactElement => {
  const { t } = useTranslation();
  const sheet = useSheet();

  const clearAndClose = (): void => {
    onClear();
    sheet.close();
  };

  return (
    <>
      <FilterChip label={label} value={summary} onPress={sheet.open} />
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        footer={
          <View style={styles.buttons}>
            <Button
              variant="soft"
              label={t('common.clear')}
              isDisabled={summary === undefined}
              onPress={clearAndClose}
              style={styles.button}
            />
            <Button
              label={t('common.done')}
              onPress={sheet.close}
              style={styles.button}
            />
          </View>
        }
      >
        {children}
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: layout.cardGap },
  button: { flex: 1 },
});
