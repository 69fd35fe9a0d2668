import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useUserSession } from '../../../context/UserSessionContext';
import { useShowToast } from '../../../hooks/storeHooks';
import type { PickedFile } from '../../../services/media';
import { importFailuresDismissed } from '../../../store/importsSlice';
import {
  changeBatchCategory,
  submitUploads,
  type UnsubmittedFile,
} from '../../../sync/files/uploadBatch';
import type { CaseView } from '../../../types/outbox';
import { useImportWatcher } from '../useImportWatcher';
import { useUnsubmittedFiles } from '../useUnsubmittedFiles';

/** The unsubmitted files of one category. Those of other categories never join it unless the user moves them. */
export interface UploadBatch {
  category: string | null;
  files: UnsubmittedFile[];
  otherFiles: UnsubmittedFile[];
  /** The files submitted since the screen opened, in sending order. */
  submittedIds: string[];
  isSubmitting: boolean;
  selectBatch(category: string | null): void;
  changeCategory(category: string): void;
  addFiles(pickedFiles: PickedFile[], category: string | null): void;
  submitFiles(target: CaseView, category: string): Promise<void>;
}

export function useUploadBatch(
  caseId: string,
  initialCategory?: string | null,
): UploadBatch {
  const session = useUserSession();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const watchImport = useImportWatcher();
  const caseFiles = useUnsubmittedFiles(caseId);
  const [category, setCategory] = useState(
    initialCategory === undefined
      ? (caseFiles[0]?.category ?? null)
      : initialCategory,
  );
  const [submittedIds, setSubmittedIds] = useState<string[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const files = caseFiles.filter(file => file.category === category);

  // The user has seen the failures by the time the screen loses focus.
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(importFailuresDismissed({ caseId }));
      },
      [caseId, dispatch],
    ),
  );

  function reportSaveError(error: unknown): void {
    session.reportError(error);
    showToast({ messageKey: 'caseDetail.form.saveError', tone: 'error' });
  }

  return {
    category,
    files,
    otherFiles: caseFiles.filter(file => file.category !== category),
    submittedIds,
    isSubmitting,
    selectBatch: setCategory,

    changeCategory(nextCategory) {
      setCategory(nextCategory);
      changeBatchCategory(session, { caseId, category }, nextCategory).catch(
        reportSaveError,
      );
    },

    addFiles(pickedFiles, nextCategory) {
      setCategory(nextCategory);
      dispatch(importFailuresDismissed({ caseId }));
      for (const file of pickedFiles) {
        watchImport(
          session.importer.importFile({ caseId, category: nextCategory }, file),
        );
      }
    },

    async submitFiles(target, submittedCategory) {
      const fileIds = files.map(file => file.id);
      setSubmittedIds(ids => [...new Set([...ids, ...fileIds])]);
      setIsSubmitting(true);
      await submitUploads(session, {
        target,
        category: submittedCategory,
        fileIds,
      }).catch(reportSaveError);
      setIsSubmitting(false);
    },
  };
}
