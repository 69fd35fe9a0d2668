import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../context/RuntimeContext';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectOutboxItems } from '../../../store/selectors';
import { getCachedCase } from '../../../sync/cache/caseCache';
import type { AssignRequest } from '../assign/useAssignForm';
import {
  getAssignmentProgress,
  type AssignmentProgress,
} from './assignmentProgress';

const CONFIRMATION_DURATION_MS = 4_000;

export interface AssignmentBatch {
  progress: AssignmentProgress;
  /** The case of the latest submission, if it assigned only one. */
  singleCaseId: string | undefined;
  /** Extends an unfinished batch, so no unresolved case leaves the summary. Replaces a finished one. */
  addRequests(requests: AssignRequest[]): void;
  dismissBatch(): void;
}

/** Follows the assignments made on one screen through the outbox. */
export function useAssignmentBatch(): AssignmentBatch {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const outboxItems = useAppSelector(selectOutboxItems);
  const [submissions, setSubmissions] = useState<AssignRequest[][]>([]);

  const progress = getAssignmentProgress(
    submissions.flat(),
    outboxItems,
    ({ id, target }) =>
      getCachedCase(queryClient, target.id)?.timeline.some(
        entry => entry.id === id,
      ) ?? false,
  );
  const isFinished = progress.assignedCount === progress.totalCount;
  const latestRequests = submissions.at(-1);
  const singleCaseId =
    latestRequests?.length === 1 ? latestRequests[0]?.target.id : undefined;

  useEffect(() => {
    if (isFinished && singleCaseId) {
      return clock.startTimer(CONFIRMATION_DURATION_MS, () =>
        setSubmissions([]),
      );
    }
  }, [clock, isFinished, singleCaseId]);

  return {
    progress,
    singleCaseId,
    addRequests: requests =>
      setSubmissions(isFinished ? [requests] : [...submissions, requests]),
    dismissBatch: () => setSubmissions([]),
  };
}
