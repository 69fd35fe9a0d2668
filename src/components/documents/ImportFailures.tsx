import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../hooks/storeHooks';
import {
  importFailuresDismissed,
  type FileImport,
} from '../../store/importsSlice';
import { selectImports } from '../../store/selectors';
import { formatList } from '../../utils/formatList';
import { Callout } from '../ui';

const MAX_LISTED_NAMES = 5;

function formatFileNames(imports: FileImport[], t: TFunction): string {
  const names = [
    ...new Set(
      imports.map(
        ({ source }) => source?.fileName ?? t('documents.import.unnamed'),
      ),
    ),
  ];
  return names.length > MAX_LISTED_NAMES
    ? t('documents.import.moreFiles', {
        fileNames: names.slice(0, MAX_LISTED_NAMES).join(', '),
        total: names.length - MAX_LISTED_NAMES,
      })
    : formatList(names, t);
}

interface ImportFailuresProps {
  caseId: string;
}

/** One message for each kind of failure, naming the files that it affected. */
export const ImportFailures = ({
  caseId,
}: ImportFailuresProps): ReactElement[] => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const imports = useAppSelector(selectImports).filter(
    item => item.caseId === caseId,
  );
  const failures = [...new Set(imports.flatMap(item => item.failure ?? []))];
  const dismissAction = {
    label: t('documents.import.dismiss'),
    onPress: () => dispatch(importFailuresDismissed({ caseId })),
  };

  return failures.map(failure => (
    <Callout
      key={failure}
      tone="danger"
      title={formatFileNames(
        imports.filter(item => item.failure === failure),
        t,
      )}
      message={t(`documents.import.failures.${failure}`)}
      action={failure === failures.at(-1) ? dismissAction : undefined}
    />
  ));
};
