import { useAppSelector } from '../../hooks/storeHooks';
import {
  selectUnsubmittedFiles,
  type UnsubmittedFile,
} from '../../sync/files/uploadBatch';

export function useUnsubmittedFiles(caseId: string): UnsubmittedFile[] {
  return useAppSelector(state => selectUnsubmittedFiles(state, caseId));
}
