import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useRuntime } from '../../../context/RuntimeContext';
import { useUserSession } from '../../../context/UserSessionContext';
import { useStageRules } from '../../../hooks/useStageRules';
import type { TeamMember } from '../../../types/api';
import type { CaseView, WriteRequest } from '../../../types/outbox';
import { planAssignment, type AssignmentPlan } from './assignmentPlan';

export type AssignRequest = Extract<WriteRequest, { kind: 'assign' }>;

interface AssignForm {
  owner: TeamMember | undefined;
  selectOwner(owner: TeamMember): void;
  plan: AssignmentPlan;
  isSubmitting: boolean;
  hasFailed: boolean;
  submitForm(): void;
}

export function useAssignForm(
  cases: CaseView[],
  onEnqueued: (requests: AssignRequest[]) => void,
): AssignForm {
  const { reportError } = useRuntime();
  const { outbox } = useUserSession();
  const { data: rules = [] } = useStageRules();
  const [owner, selectOwner] = useState<TeamMember>();
  const [candidates] = useState(() =>
    cases.map(target => ({ id: createUuid(), target })),
  );
  const mutation = useMutation({
    mutationFn: (requests: AssignRequest[]) => outbox.enqueueWrites(requests),
    onError: error => reportError(error),
  });
  const plan = planAssignment(
    candidates.map(({ target }) => target),
    owner?.id,
    rules,
  );

  function submitForm(): void {
    if (!owner) {
      return;
    }
    const payload = { ownerId: owner.id, ownerName: owner.displayName };
    const requests = candidates
      .filter(({ target }) => plan.targets.includes(target))
      .map((candidate): AssignRequest => ({
        ...candidate,
        kind: 'assign',
        payload,
      }));
    // A callback passed to `mutate` runs only for the last call, so a double tap reports once.
    mutation.mutate(requests, { onSuccess: () => onEnqueued(requests) });
  }

  return {
    owner,
    selectOwner,
    plan,
    isSubmitting: mutation.isPending,
    hasFailed: mutation.isError,
    submitForm,
  };
}
