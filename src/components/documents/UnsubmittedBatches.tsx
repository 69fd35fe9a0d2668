import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsubmittedFile } from '../../sync/files/uploadBatch';
import { IconTile, ListCard, ListRow } from '../ui';
import { joinDetails } from './fileText';

interface UnsubmittedBatchesProps {
  files: UnsubmittedFile[];
  onSelect(category: string | null): void;
}

/** One row for each category that has files which the user has not submitted. */
export const UnsubmittedBatches = ({
  files,
  onSelect,
}: UnsubmittedBatchesProps): ReactElement | null => {
  const { t } = useTranslation();
  const categories = [...new Set(files.map(file => file.category))];
  const hint = t('caseDetail.unsent.uploadDraftsHint');

  if (categories.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {categories.map(category => (
        <ListRow
          key={category}
          leading={<IconTile icon="images-outline" tone="warning" />}
          title={t('caseDetail.unsent.uploadDrafts', {
            count: files.filter(file => file.category === category).length,
          })}
          subtitle={category ? joinDetails(category, hint) : hint}
          hasChevron
          onPress={() => onSelect(category)}
        />
      ))}
    </ListCard>
  );
};
